/** Function words and chat fillers, without apostrophes. */
export const STOP_WORDS = new Set(
  `a about actually also am an and any anyone anything are arent as at basically be because been being bro
  but by can cannot cant could couldnt did didnt do does doesnt doing dont even exactly explain for from get
  gets go going gonna got had hadnt has hasnt have havent having he hello her hers hes hey hi him his honestly how i id idk if
  ill im in into is isnt it its ive just kinda like literally lol me might much my ngl no not of oh ok okay
  on or our please pls plz really said say says she shes should shouldnt so some something still stuff such tbh
  tell than thanks that thats the their them then there theres these they theyre thing things this those to
  too us very was wasnt we were what whats when where whether which while who whom whos whose why will with
  wont would wouldnt you your youre`.split(/\s+/),
);

/** Slang, abbreviations, homophones and British words, each with the wording of the reference entries. */
export const REPLACEMENTS = new Map(
  Object.entries({
    abt: 'about',
    alter: 'altar',
    angle: 'angel',
    angles: 'angels',
    b4: 'before',
    bc: 'because',
    bday: 'birthday',
    bf: 'boyfriend',
    bff: 'friend',
    cos: 'because',
    coz: 'because',
    cuz: 'because',
    defence: 'defense',
    diff: 'difference',
    gf: 'girlfriend',
    gotta: 'must',
    govt: 'government',
    holly: 'holy',
    hubby: 'husband',
    judgement: 'judgment',
    insta: 'instagram',
    mum: 'mom',
    nan: 'grandma',
    offence: 'offense',
    ot: 'old testament',
    nt: 'new testament',
    ppl: 'people',
    practise: 'practice',
    prey: 'pray',
    r: 'are',
    rly: 'really',
    rn: 'now',
    satin: 'satan',
    smth: 'something',
    st: 'saint',
    sth: 'something',
    tho: 'though',
    thru: 'through',
    u: 'you',
    ur: 'your',
    vs: 'versus',
    w: 'with',
    wanna: 'want',
    wat: 'what',
    wats: 'what',
    wht: 'what',
    xmas: 'christmas',
    y: 'why',
  }),
);
