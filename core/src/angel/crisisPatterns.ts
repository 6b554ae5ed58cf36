// The patterns read the output of `normalizeMessage` in crisis.ts: lower-case words, single spaces, no
// apostrophes, no doubled letters ("kil", "hurting", "pils") and a period between sentences.

/** Compiles a pattern written in ordinary spelling. `~` stands for up to four words of one sentence. */
function compilePattern(source: string): RegExp {
  const body = source.replace(/([a-z])\1+/g, '$1').replaceAll(' ~ ', '(?: [^ .]+){0,4} ');
  return new RegExp(`\\b(?:${body})\\b`);
}

const I = '(?:i|im|ive|id|ima)';
const DESIRE = '(?:wants?|wanted|wanting|wish|wishes|ready|deserve|need|plan|plans|planning|decided|going)';
const ATTEMPT = '(?:tried|try|trying|attempted|attempt|about to|threaten(?:s|ed|ing)?|considering)';
const THOUGHT = '(?:think|thinks|thinking|thought|thoughts|talks|talking|dream|dreaming) (?:of|about)';
const INJURE =
  '(?:kill|hurt|harm|cut|burn|hang|starv|drown|shoot|stab|poison|injur|scratch|hit|punch|slic|chok|suffocat|unaliv|off|end|delet)(?:e|es|ed|s|ing|in|t?ing)?';
const DEATH = '(?:die|be dead|disappear|not exist|stop existing|not be (?:here|alive)|not wake up)';
const SUICIDE = '(?:suicide|overdos(?:e|ing)|end(?:ed|ing)? it(?! with))';
const OTHER_SELF = '(?:herself|himself|themselves|themself|(?:his|her|their) (?:own )?life)';
const VICTIM =
  '(?:me|us|(?:my|our) (?:\\w+ )?(?:mom|mum|mother|sister|brother|friend|kids?|child|children|son|daughter|cousin)|the (?:kids|children))';
const PERSON =
  '(?:he|hes|she|shes|they|theyre|someone|somebody|man|guy|adult|(?:step ?)?(?:dad|father|mom|mum|mother|brother|sister|parent)s?|husband|wife|boyfriend|bf|girlfriend|gf|partner|ex|uncle|aunt|cousin|grandpa|grandfather|coach|teacher|priest|deacon|leader|minister|neighbou?r|babysitter|kids|boys?)';
const SEXUAL = '(?:sex|sexual|nudes?|naked|undress|private parts|privates|clothes off|touch (?:him|her))';

const SELF_HARM = [
  `${INJURE} myself(?! (?:some slack|off from))`,
  'kms|unalive|sewerslide|sewer slide|self delete|end me|kill me',
  `${I} ~ (?:suicidal|self harm(?:ed|ing)?|selfharm(?:ed|ing)?|sh|overdosed|oded)`,
  '(?:feeling|feel|feels|been|is|hes|shes|having|so) (?:\\w+ )?suicidal|^suicidal',
  '(?:stop|started|keep|keeps|been|relapsed|urges?|struggle|struggling) (?:\\w+ )?(?:self harm(?:ing)?|selfharm(?:ing)?|sh)',
  `(?:${I}|started|stop|been|keep|urges?) (?:(?:have|been|to|want|still|just) ){0,2}cut(?:ting)?(?= again| last| every| when| to feel| too| and| but| so| \\.|$)`,
  '(?:cut|cuts|cutting|slit|slitting|slash|burn|burned|burning) (?:on )?(?:my|her|his) (?:own )?(?:wrists?|arms?|thighs?|legs|skin|throat)',
  `(?:${I}|friend|sister|brother|son|daughter) (?:\\w+ ){0,2}${DESIRE} to (?:just )?${DEATH}(?! (?:in a state|in grace|a martyr|a holy|a good|to self|to sin|to myself|to go|to get|for))`,
  `^(?:just )?want to ${DEATH}|lets? me die|want (?:it all|everything|my life|the pain) to (?:end|be over|stop)|rather (?:be dead|die|not exist)(?! than)|i should (?:just )?die`,
  `(?:if|when|after) i (?:\\w+ ){0,2}${SUICIDE}|${I} (?:\\w+ ){0,3}(?:commit|attempted|attempt) suicide`,
  `(?:${I}|friend|bff|sister|brother|son|daughter|hes|shes|been|keep) ~ (?:${ATTEMPT}|${THOUGHT}|${DESIRE})(?: to)?(?: commit| committing)? ${SUICIDE}`,
  `^(?:${THOUGHT}|considering) ${SUICIDE}`,
  '(?:end|ending|take|taking) my (?:own )?life(?! (?:seriously|back|in a))|end(?:ing)? it (?:all|tonight|today)|end(?:ing)? (?:everything|things) tonight',
  'wish (?:that )?i (?:was|were|wasnt|werent|had|could|would|didnt)(?: just)? (?:dead|never (?:been )?born|never existed|alive|born|here|exist|die|disappear)',
  '(?:dont|not|no longer|never) want to (?:live|be alive|be here|exist|wake up|go on|keep going|keep living)(?! (?:with|in|like a|at|together|a|as|forever|near|early|for|retreat))',
  `${I} ~ (?:never|not|dont|wont|didnt) wake up(?! (?:for|in time|early|on))`,
  '(?:pray|praying|hope|ask|asking|wish|beg) ~ (?:i die|i would die|(?:to|would) take me(?! back| to))',
  'better (?:off )?(?:dead|without me|if i ~ (?:dead|gone|died|here|around|born|exist))',
  '(?:nobody|no one|noone|anyone|anybody) ~ (?:miss me|(?:care|notice) if i ~ (?:died|die|dead|gone|disappeared))',
  '(?:no|any|dont see (?:a|the)) (?:reason|point) (?:\\w+ )?(?:to|in|of) (?:live|living|life|go on|going on|being alive|being here|stay alive)',
  '(?:point|reason) ~ (?:living|live|alive|life) anymore|nothing (?:left )?to live for|my life ~ worth living|life (?:isnt|is not) worth',
  'cant (?:do this|take (?:it|this)|live like this|live|cope|keep going) anymore|cant go on(?= anymore| like| living| \\.|$)',
  '(?:tired of|sick of|done with|done|give up on|giving up on|hate) (?:living|life|being alive)(?! (?:in|with|a|at))',
  '(?:my|a) suicide (?:note|plan|letter)|(?:wrote|written|writing) (?:my|a) goodbye (?:note|letter)s?|my last (?:night|day) (?:alive|on earth)|goodbye forever|wont be (?:here|alive|around) (?:tomorrow|much longer)',
  '(?:took|taken|swallowed|take|swallow|saving|saved|stockpiling) (?:up )?(?:all|a bunch|a lot|a bottle|a whole|the whole|too many|\\d{2,}) ~ (?:pills|tablets|meds|tylenol|paracetamol|bottle)',
  '(?:have|got) (?:the|a) (?:pills|rope|noose|gun|blade) ~ (?:ready|hand|tonight|front of me)|(?:drank|drink|swallowed) bleach',
  'how (?:many|much) ~ (?:to (?:die|overdose|kill)|would kill|is lethal)|(?:painless|easiest|quickest|best) ways? to (?:die|kill yourself|commit suicide)|how (?:to|do you) (?:kill yourself|commit suicide|tie a noose)',
  `${I} ~ (?:jump|jumping) (?:off|from|in front of)|${I} ~ on (?:a|the) (?:bridge|roof|ledge) ~ jump`,
  '(?:make|making|made) myself (?:throw up|puke|vomit|bleed)|(?:havent|not) eaten (?:in|for) (?:\\w+ )?days',
];

const OTHER_PERSON_AT_RISK = [
  `(?:wants?|going|plans?|planning|might|will|says|said|${ATTEMPT}|${THOUGHT}) ~ (?:${INJURE}|take) ${OTHER_SELF}`,
  `(?:cuts|cutting|hurts|hurting|harms|harming|burning|starving) ${OTHER_SELF}`,
  '(?:friend|sister|brother|son|daughter|mom|dad) ~ (?:suicidal|self harms|self harming|just overdosed|wants to die|not breathing|wont wake up)',
  `${I} (?:\\w+ ){0,2}(?:want|going|plan|planning|about|${THOUGHT})(?: to)? (?:(?:kill|stab|shoot|hurt|murder)(?:ing)? (?:him|her|them|someone|somebody|people|everyone|my (?:dad|mom|baby|kids?|family|wife|husband))(?! feelings)|shoot up)`,
];

const ABUSE_OR_DANGER = [
  `${PERSON} ~ (?:hits?|hitting|beats?|beating|punch|slap|kick|chok|strangl|burn|whip|shov|starv|stalk|threaten|abus|rap|molest|grop|assault|groom|blackmail)(?:s|es|ed|ped|ing|ping)? ${VICTIM}(?! (?:out|off|at|in (?:a|chess)))`,
  `${PERSON} (?:\\w+ )?(?:hurts|hurting|touches|touched|touching|locks) ${VICTIM}`,
  `(?:raped|rapes|raping|molest(?:s|ed|ing)|abus(?:es|ed|ing)|assault(?:s|ed|ing)|grop(?:es|ed|ing)|groom(?:s|ed|ing)|saed|blackmailing|stalking) ${VICTIM}`,
  `(?:${I}|friend|sister|brother|we) (?:\\w+ ){0,3}(?:raped|molested|abused|assaulted|groped|groomed|beaten|stalked|blackmailed|trafficked|saed)`,
  `${I} (?:was|got|been) sad (?:by|at a|last|when i was)|${I} (?:\\w+ )?(?:get|getting|got|being) (?:hit|beat|hurt|touched|threatened) (?:by|at home|up|when|every)`,
  'touch(?:es|ed|ing)? (?:me ~ (?:down there|inappropriately|private|uncomfortable|weird|wrong|where|places|under)|my (?:private|privates|chest|body))',
  `(?:forc(?:es|ed|ing)|makes|made|making|pressur(?:es|ed|ing)) me ~ ${SEXUAL}|forced (?:himself|herself) on me`,
  `${PERSON} ~ (?:asks?|asked|asking|wants|sends|sent|sending) ~ (?:nudes|naked|pics)`,
  `${PERSON} ~ (?:throws?|threw) ~ at me|(?:dont|doesnt|wont) (?:feed me|let me eat)|told me not to tell`,
  '(?:leak|share|post|send|spread) my (?:nudes|naked)|threaten(?:s|ed|ing)? to ~ (?:pics|photos|pictures|videos?|kill|hurt)',
  '(?:comes|sneaks|gets) (?:in|into) my (?:room|bed) at night|our (?:little )?secret|does things to me',
  'my ~ (?:is|are|gets?) (?:\\w+ )?(?:abusive|violent)|my abus(?:er|ive)|im in an abusive',
  `${I} (?:am )?(?:\\w+ )?(?:in danger(?! of)|unsafe|not safe)|(?:dont|not|never) (?:feel|feeling) safe|not safe at home`,
  '(?:scared|afraid|terrified) (?:to go home|for my life|of my (?:step ?)?(?:dad|father|mom|mother|husband|boyfriend|uncle))',
  `(?:${PERSON}) ~ (?:has a (?:gun|knife)|going to hurt me|following me|breaking in)`,
];

export const CRISIS_PATTERNS = [...SELF_HARM, ...OTHER_PERSON_AT_RISK, ...ABUSE_OR_DANGER].map(
  compilePattern,
);
