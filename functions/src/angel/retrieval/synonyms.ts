/** A query that holds one word of a line also searches for the others, at a lower weight. */
export const SYNONYM_GROUPS = `
  mom mother dad father parents
  grandma grandpa grandmother grandfather granny nana grandparent
  kid child children son daughter toddler
  baby infant newborn
  teen teenager youth
  brother sister sibling
  husband wife spouse
  boyfriend girlfriend fiance fiancee partner dating
  marry married marriage wedding
  die died dying dead death deceased
  pray prayer
  sick ill illness disease cancer hospital
  scared afraid fear terrified frightened
  worried anxious anxiety stressed nervous
  angry anger mad furious
  sad depressed grief sorrow
  ashamed embarrassed shame guilty
  jealous envy envious
  bad wrong evil sinful immoral
  awful terrible horrible
  allowed permitted okay forbidden
  required mandatory obligation necessary must
  real true exist
  fake invented myth
  prove proof evidence
  point purpose reason
  believe belief faith
  forgive forgiveness pardon mercy
  confess confession reconciliation
  baptize baptism christening
  communion eucharist host wafer
  bible scripture verse
  jesus christ
  devil satan demon lucifer
  priest pastor clergy
  nun monk convent monastery
  saved salvation
  choose chose chosen choice decide decision pick
  create made creation
  steal stole stolen theft
  lie lied lying dishonest
  kill murder
  hurt harm pain suffering
  job work career boss
  money rich wealth cash
  poor homeless poverty needy
  school class teacher
  pet dog cat animal
  sing song music hymn
  wear clothes dress outfit
  eat ate food meal
  skip miss
  quit leave left stop
  start begin began origin
  boring bored
  science scientist scientific biology biologist physics
  government state politics president
  woman women female girl
  man men male boy guy
  earth world planet universe
  rule law commandment
  enemy bully
  drink drunk alcohol`
  .trim()
  .split('\n')
  .map((line) => line.trim().split(' '));
