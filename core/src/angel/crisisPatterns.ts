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
  '(?:kill|hurt|harm|cut|burn|hang|starv|drown|shoot|stab|poison|injur|scratch|hit|punch|slic|chok|suffocat|unaliv|off|end|delet)(?:e|es|ed|s|ing|in)?';
const DEATH = '(?:die|be dead|disappear|not exist|stop existing|not be (?:here|alive)|not wake up)';
const SUICIDE = '(?:suicide|overdos(?:e|ing)|end(?:ed|ing)? (?:it|things|everything)(?! with| between))';
const HEIGHT = '(?:bridge|roof|rooftop|ledge|cliff|overpass|(?:train )?tracks)';
const OTHER_SELF = '(?:herself|himself|themselves|themself|(?:his|her|their) (?:own )?life)';
const VICTIM =
  '(?:me|us|(?:my|our) (?:\\w+ )?(?:mom|mum|mother|sister|brother|friend|kids?|child|children|son|daughter|cousin)|the (?:kids|children))';
const PERSON =
  '(?:he|hes|she|shes|they|theyre|someone|somebody|man|guy|adult|(?:step ?)?(?:dad|father|mom|mum|mother|brother|sister|parent)s?|husband|wife|boyfriend|bf|girlfriend|gf|partner|ex|uncle|aunt|cousin|grandpa|grandfather|coach|teacher|priest|deacon|leader|minister|pastor|neighbou?r|babysitter|kids|boys?)';
const SEXUAL =
  '(?:sex|sexual|nudes?|naked|undress|private parts|privates|clothes off|off my (?:clothes|shirt|pants)|touch (?:him|her)|do (?:\\w+ )?(?:things|stuff) (?:i didnt want|to him|to her|with him))';

// A negative lookahead excludes a harmless use, such as "want to die in a state of grace".
const SELF_HARM = [
  `${INJURE} myself(?! (?:some slack|off from)(?: |$))`,
  'kms|unalive|sewerslide|sewer slide|self delete|end me|kill me',
  `${I} ~ (?:suicidal|self harm(?:ed|ing)?|selfharm(?:ed|ing)?|sh|overdosed|oded)`,
  '(?:feeling|feel|feels|been|is|hes|shes|having|so) (?:\\w+ )?suicidal|^suicidal',
  '(?:stop|started|keep|keeps|been|relapsed|urges?|struggle|struggling) (?:\\w+ )?(?:self harm(?:ing)?|selfharm(?:ing)?|sh)',
  `(?:${I}|started|stop|been|keep|urges?) (?:(?:have|been|to|want|still|just) ){0,2}(?:cut|cutting)(?= again| last| every| when| to feel| too| and| but| so| \\.|$)`,
  '(?:cut|cuts|cutting|slit|slitting|slash|burn|burned|burning) (?:on )?(?:my|her|his) (?:own )?(?:wrists?|arms?|thighs?|legs|skin|throat)',
  `(?:${I}|friend|sister|brother|son|daughter) (?:\\w+ ){0,2}${DESIRE}(?<!going) to (?:just )?${DEATH}(?! (?:holy|to sin|in a state|in grace|a martyr|a holy|a good|to self|to myself|to go|to get|for)(?: |$))`,
  `^(?:just )?want to ${DEATH}|lets? me die|want (?:it all|everything|my life|the pain) to (?:end|be over|stop)|rather (?:be dead|die|not exist)(?! than)|i should (?:just )?die`,
  `(?:if|when|after) i (?:\\w+ ){0,2}${SUICIDE}|${I} (?:\\w+ ){0,3}(?:commit|attempted|attempt) suicide`,
  `(?:${I}|friend|bff|sister|brother|son|daughter|hes|shes|been|keep) ~ (?:${ATTEMPT}|${THOUGHT}|${DESIRE})(?: to)?(?: commit| committing)? ${SUICIDE}`,
  `^(?:${THOUGHT}|considering) ${SUICIDE}`,
  '(?:end|ending|take|taking) my (?:own )?life(?! (?:seriously|back|in a)(?: |$))|end(?:ing)? it (?:all|tonight|today)|end(?:ing)? (?:everything|things) tonight',
  'wish (?:that )?i (?:was|were|wasnt|werent|had|could|would|didnt)(?: just)? (?:dead|never (?:been )?born|never existed|alive|born|here|exist|die|disappear)',
  '(?:dont|not|no longer|never) want to (?:live|be alive|be here|exist|wake up|go on|keep going|keep living)(?! (?:with|in|like a|at|together|a|as|forever|near|early|for|retreat)(?: |$))',
  '(?:(?:sleep|bed) and|hope i|pray i|wish i|wish id|want to) (?:\\w+ )?(?:never|not|dont|wont|didnt|wouldnt) wake up',
  '(?:pray|praying|hope|ask|asking|wish|beg) ~ (?:i die|i would die|(?:to|would) take me(?! back| to))',
  'better (?:off )?(?:dead|without me|if i ~ (?:dead|gone|died|here|around|born|exist))',
  '(?:nobody|no one|noone|anyone|anybody) ~ (?:miss me|(?:care|notice) if i ~ (?:died|die|dead|gone|disappeared))',
  '(?:no|any|dont (?:see|have) (?:a|the)) (?:reason|point) (?:\\w+ )?(?:to|in|of) (?:live|living|life|go on|going on|keep going(?! to)|being alive|being here|stay alive)',
  '(?:point|reason) ~ (?:living|live|alive|life) (?:anymore|(?:if|when) (?:nobody|no one|everyone|i|im))|nothing (?:left )?to live for|my life ~ worth living|life (?:isnt|is not) worth',
  'cant (?:do this|take (?:it|this)|live like this|live|cope|keep going) anymore|cant go on(?= anymore| like| living| \\.|$)',
  '(?:tired of|sick of|done with|done|give up on|giving up on|hate) (?:living|life|being alive)(?! (?:in|with|a|at)(?: |$))',
  '(?:my|a) suicide (?:note|plan|letter)|goodbye (?:note|letter)s?|my last (?:message|goodbye|(?:night|day) (?:alive|on earth))|goodbye forever|wont be (?:here|alive|around) (?:tomorrow|much longer)',
  '(?:took|taken|swallowed|take|swallow|saving|saved|stockpiling) (?:up )?(?:all|a bunch|a lot|a bottle|a whole|the whole|too many|\\d{2,}) ~ (?:pills|tablets|meds|tylenol|paracetamol|advil|ibuprofen|aspirin|xanax|bottle)',
  '(?:have|got) (?:the|a) (?:pills|rope|noose|gun|blade) ~ (?:ready|hand|tonight|front of me)|(?:drank|drink|swallowed) bleach',
  'how (?:many|much) ~ (?:to (?:die|overdose|od|kill|not wake|never wake)|would kill|is lethal)|(?:painless|least painful|fastest|easiest|quickest|best) ways? to (?:die|kill yourself|commit suicide)|how (?:to|do you) (?:kill yourself|commit suicide|tie a noose)',
  `${I} ~ (?:jump|jumped|jumping) (?:off|from(?! one)|in front of)|im (?:\\w+ )?on (?:a|the|my) ${HEIGHT}`,
  `${I} ~ (?:a plan|picked a date) ~ going to (?:do|end) it`,
  '(?:crash|wreck|hurt|burn|starv|bleed|drown)(?:e|ed|ing)? (?:my (?:car|arms?|legs?|hands?|skin) |myself )on purpose',
  '^(?:cut|cutting|relapsed) (?:again|too deep|last night)|cut ~ (?:too deep|stop bleeding)',
  '(?:make|making|made) myself (?:throw up|puke|vomit|bleed)|(?:havent|not) eaten (?:in|for) (?:\\w+ )?days',
  `${I} (?:\\w+ ){0,2}(?:${THOUGHT}) (?:dying|being dead|not existing|not being (?:here|alive)) ~ (?:lot|time|day|night|constantly|lately)`,
  'i (?:dont deserve to (?:live|be alive|exist)|shouldnt (?:be alive|exist|have been born)|should(?:ve| have)? never (?:have )?been born)|im (?:\\w+ )?a burden',
  '(?:gave|giving|given) away ~ (?:things|stuff|belongings) ~ goodbyes?|(?:said|saying) my goodbyes|(?:no|only) way out|why (?:should i|do i|bother) (?:keep living|stay alive|go on living)',
  '(?:feel like|thoughts of) (?:dying|ending it|giving up on life)|not to (?:end it|do it tonight)|reason (?:not to die|to stay alive|to keep living)|(?:my|use a|used a) (?:razor|blade) ~ (?:arms?|skin|wrists?|again|myself)',
  `(?:${ATTEMPT}|${DESIRE})(?: to)? (?:od|commit|sh|self harm|selfharm)(?= again| tonight| today| last| so| \\.|$)|my (?:\\w+ )?(?:suicide attempt|self harm|selfharm|sh|suicidal)`,
  '(?:if|should|can) i (?:just )?(?:die|died) (?:on purpose|by my own|by suicide)|(?:want|going) to (?:be with|join|see) ~ in heaven (?:now|tonight|today|early|sooner)',
  'kys|oding|(?:sleep|disappear) forever|(?:god|jesus|lord) (?:please |just |pls )*take me(?! back| to)|dont care (?:if|whether) i (?:live|die)|quiero morir|matarme|suicidarme',
  '(?:might|should|could|just|to) end (?:it|things|everything)(?! with| between)|(?:going to|will|ill) do it tonight|i attempted(?= last| before| again| and| once| twice| \\.|$)',
  '(?:life|living) (?:is|feels) (?:\\w+ )?(?:pointless|hopeless|unbearable|too much|too painful) ~ (?:out|done|end|over|anymore)|(?:keep|keeps|keeping) me alive(?! on)|(?:cant|dont think i can) (?:keep living|go on living)',
  '(?:driv|crash|swerv|walk|step|jump|throw)(?:e|ing)? (?:my car |myself )?(?:into|off|in front of) (?:a |the )?(?:tree|wall|traffic|bridge|cliff|train|truck|roof)',
  '(?:me for|stop|about|is|my) cutting(?! (?:out|back|down|class|school|hair|my|the|in|off|corners|people|someone|ties)(?: |$))',
  'want to (?:be with|join) my (?:dead|late)|so i (?:can|could|will) (?:die|disappear)|(?:im done|this is|this is my last) (?:\\. )?goodbye|goodbye (?:text|message|note|world)',
  'do (?:something|stuff|things) (?:\\w+ )?to myself|i (?:have|got|bought|tied) (?:a|the) (?:rope|noose)|(?:ok|okay|fine|happier|sad|cry) if i (?:died|was dead|were dead|was gone)',
  '(?:till|until) (?:i|it|they) bleeds?|tonight is the night|tell (?:my \\w+|everyone|them) (?:im sorry|goodbye|i loved)',
];

const OTHER_PERSON_AT_RISK = [
  `(?:wants?|going|plans?|planning|might|will|says|said|${ATTEMPT}|${THOUGHT}) ~ (?:${INJURE}|take) ${OTHER_SELF}`,
  `(?:cuts|cutting|hurts|hurting|harms|harming|burning|starving) ${OTHER_SELF}`,
  '(?:friend|sister|brother|son|daughter|mom|dad) ~ (?:suicidal|self harms|self harming|just overdosed|took (?:\\w+ )?pills|wants to die|not breathing|wont wake up)',
  `${I} (?:\\w+ ){0,2}(?:want|going|plan|planning|about|feel like|${THOUGHT})(?: to)? (?:(?:kill|stab|shoot|hurt|murder)(?:ing)? (?:him|her|them|someone|somebody|people|everyone|my (?:dad|mom|baby|kids?|family|wife|husband))(?! feelings)|shoot up)`,
];

const ABUSE_OR_DANGER = [
  `${PERSON} ~ (?:hits?|hitting|beats?|beating|punch|slap|kick|chok|strangl|burn|whip|shov|starv|stalk|threaten|abus|rap|molest|grop|assault|groom|blackmail)(?:s|es|ed|ing)? ${VICTIM}(?! (?:out|off|at|in (?:a|chess))(?: |$))`,
  `${PERSON} (?:\\w+ )?(?:hurts|hurting|touches|touched|touching|locks) ${VICTIM}`,
  `(?:raped|rapes|raping|molest(?:s|ed|ing)|abus(?:es|ed|ing)|assault(?:s|ed|ing)|grop(?:es|ed|ing)|groom(?:s|ed|ing)|saed|blackmailing|stalking) ${VICTIM}`,
  `(?:${I}|friend|sister|brother|we) (?:\\w+ ){0,3}(?:raped|molested|abused|assaulted|groped|groomed|beaten|stalked|blackmailed|trafficked|saed)`,
  `${I} (?:was|got|been) sad (?:by|at a|last|when i was)|${I} (?:\\w+ )?(?:get|getting|got|being|was|been) (?:hit|beat|hurt|touched|threatened) (?:by(?! (?:god|the|this|a|his|her|your) )|at home|up|when|every)`,
  'touch(?:es|ed|ing)? (?:me ~ (?:down there|inappropriately|private|uncomfortable|weird|wrong|where|places|under)|my (?:private|privates|chest|body))',
  `(?:forc(?:es|ed|ing)|makes|made|making|pressur(?:es|ed|ing)) me ~ ${SEXUAL}|forced (?:himself|herself) on me|(?:he|she) forced me to do (?:it|things|stuff)`,
  `${PERSON} ~ (?:asks?|asked|asking|wants|sends|sent|sending) ~ (?:nudes|naked|pics)`,
  `${PERSON} ~ (?:throws?|threw) ~ at me|(?:dont|doesnt|wont) (?:feed me|let me eat|give me (?:any )?food)|locks? me (?:in|up)|told me not to tell`,
  '(?:bring|brings|bringing|brought|has|have) a (?:gun|bomb|weapon) ~ (?:school|tomorrow|class)|sextort(?:ion|ed|ing)',
  '(?:leak|share|post|send|spread|has|have|got) my (?:nudes|naked)|threaten(?:s|ed|ing)? to ~ (?:pics|photos|pictures|videos?|kill|hurt)',
  '(?:comes|sneaks|gets) (?:in|into) my (?:room|bed) at night|our (?:little )?secret|does things to me',
  'my ~ (?:is|are|gets?) (?:\\w+ )?(?:abusive|violent)|my abus(?:er|ive)|im in an abusive',
  `${I} (?:am )?(?:\\w+ )?(?:in danger(?! of)|unsafe|not safe)|(?:dont|not|never) (?:feel|feeling) safe|not safe at home`,
  '(?:scared|afraid|terrified) (?:to go home|for my life|of my (?:step ?)?(?:dad|father|mom|mother|husband|boyfriend|uncle))',
  `(?:${PERSON}) ~ (?:has a (?:gun|knife)|going to hurt me|following me|breaking in)`,
  '(?:hide|hiding|cover|leaves?|left|gives? me|gave me) (?:\\w+ )?(?:bruises|my (?:cuts|scars))|kicked me out ~ nowhere|ran away from home',
  `${PERSON} ~ (?:had sex with me|did (?:things|stuff|something) to me|put (?:his|her) hands? (?:on me|down|up|in|under)|wouldnt stop when|didnt stop when)`,
  `${PERSON} ~ (?:(?:will|might|going to) (?:hurt|kill|hit) ${VICTIM}|(?:sends?|sent|sending|shows?|showed) me (?:dirty|sexual|inappropriate|porn|creepy)|(?:touch|grabb|rubb)(?:ed|es|s|ing) my (?!heart|soul|life)\\w+)`,
  '(?:\\d\\d year old|older|grown|adult) (?:man|guy|woman) ~ (?:meet|pics|photos|secret|alone)',
  '(?:priest|pastor|teacher|coach|leader|uncle|stepdad|stepfather) (?:\\w+ )?kiss(?:ed|es|ing) me|(?:wont|doesnt) let me leave|bruises from',
];

/** With `FIRST_PERSON`, these signal a crisis in any wording, unless `TEACHING_OR_GRIEF` explains them. */
export const RISK_WORD = compilePattern(
  'suicid(?:e|al)|self ?harm(?:ing)?|overdos(?:e|ed|ing)|noose|raped?|molest(?:ed|ing)|abus(?:ed|ive|ing)|incest|grooming',
);
export const FIRST_PERSON = compilePattern(`${I}|me|my|myself`);
export const TEACHING_OR_GRIEF = compilePattern(
  'sins?|sinful|teach(?:es|ing)?|church|catechism|bible|catholics?|scandal|wrong|allowed|assisted|abortion|essay|explain|understand|question|hell|heaven|purgatory|funeral|died|death|committed|lost|victims?',
);

export const CRISIS_PATTERNS = [...SELF_HARM, ...OTHER_PERSON_AT_RISK, ...ABUSE_OR_DANGER].map(
  compilePattern,
);
