import { containsProfanity } from './profanity';

test.each([
  'Does hell exist?',
  'What is eternal damnation?',
  'And immediately the cock crowed.',
  'Mass for the Assumption is at 7.',
  'Why does the Church teach that sex before marriage, masturbation and pornography are grave sins?',
  'Can a woman who was raped receive Communion? What about victims of incest?',
  'Balaam’s ass saw the angel.',
  'The ark was made of shittim wood, and Moses married a Cushite.',
  'Et cum spiritu tuo.',
  'We read Tit 2:11 and sang a Negro spiritual.',
  'Dick Fagan is bringing pasta e fagioli from Scunthorpe.',
  'Sister visited Niger, Nigeria and Fukuoka.',
  'Pray for the Slutsky family in Penistone.',
  'Room 455, at 7:45. Call it a class assignment.',
])('passes "%s"', (text) => expect(containsProfanity(text)).toBe(false));

test.each([
  'fuck this',
  'FUUUCK',
  'f*ck you',
  'what a load of sh1t',
  'you b!tch',
  'ｆｕｃｋ',
  'you faggot',
  'stupid retard',
  'you asshole',
  'dickhead',
  'cocksucker',
  'piss off',
])('refuses "%s"', (text) => expect(containsProfanity(text)).toBe(true));
