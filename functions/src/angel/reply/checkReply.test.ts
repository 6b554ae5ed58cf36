import { checkReply } from './checkReply';

const ENTRIES = [
  { catechism: ['1030-1031', '1054'], scripture: ['1 Corinthians 3:11-15'], lessonId: '4-8' },
  { catechism: ['1032', '958'], scripture: ['2 Maccabees 12:46', 'Psalm 23'], lessonId: '4-6' },
];

describe('a supplied citation', () => {
  test.each([
    ['[CCC 1030]', ['1030'], []],
    ['(CCC 1030–1032)', ['1030-1032'], []],
    ['[CCC 1030, 1054; 2 Maccabees 12:46]', ['1030', '1054'], ['2 Maccabees 12:46']],
    ['(Catechism of the Catholic Church, no. 958)', ['958'], []],
    ['(1 Cor. 3:15)', [], ['1 Corinthians 3:11-15']],
    ['[Psalm 23]', [], ['Psalm 23']],
    ['[CCC 1030], [CCC 1030]', ['1030'], []],
  ])('%s becomes a chip', (citation, catechism, scripture) => {
    expect(checkReply(`It purifies ${citation}.`, ENTRIES)).toMatchObject({
      text: 'It purifies.',
      catechism,
      scripture,
    });
  });

  test('stays in a sentence that names it', () => {
    const text = 'As CCC 1030 says, it purifies.';

    expect(checkReply(text, ENTRIES)).toMatchObject({ text, catechism: ['1030'] });
  });

  test('links the lesson of the most cited entry', () => {
    expect(checkReply('Pray [CCC 1030] [CCC 958] [CCC 1032].', ENTRIES).lessonId).toBe('4-6');
  });
});

describe('any other citation', () => {
  const CLEAN_REPLY = { kind: 'answer', text: 'It purifies.', catechism: [], scripture: [], lessonId: null };

  test.each([
    '[CCC 9999]',
    '(CCC 1030-1040)',
    '[CCC 1-999999999999]',
    '(§2267)',
    '(2267)',
    '[John 3:16]',
    '(1 Corinthians 3:16)',
    '[2 Corinthians 3:15]',
    '(Hezekiah 4:2)',
    '(Nostra Aetate 4)',
    '[source](https://example.com)',
  ])('%s is removed', (citation) => {
    expect(checkReply(`It purifies ${citation}.`, ENTRIES)).toEqual(CLEAN_REPLY);
  });

  test.each([
    'CCC 9999 says that it lasts a year.',
    'See **CCC #2267**.',
    'The Catechism, in paragraph 2267, agrees.',
    'The Catechism teaches this in 2267.',
    'See Catechism no. 2267 for more.',
    'St. Paul says so in Romans 8.',
    'Jn 3:16 says so.',
    'Canon 1247 requires it.',
    'c.c.c. 2267 agrees.',
    'CCC\u200b ２２６７ agrees.',
    'Number 2267 of the Catechism agrees.',
    'See para. 2267.',
    'See john 14:6.',
    'See Mt14:6.',
    'See Rom 8.',
    'See the third chapter of Romans.',
    'See Second Corinthians 3:15.',
    'Sacrosanctum Concilium 47 says so.',
    'Summa Theologiae I, q. 2 says so.',
    'See vatican.va/archive for more.',
  ])('is removed with the sentence "%s"', (sentence) => {
    expect(checkReply(`It purifies. ${sentence}`, ENTRIES)).toEqual(CLEAN_REPLY);
  });

  test.each(['CCC 1030 or 2267 agree.', 'See 1 Corinthians 3:15 and 17.', 'See 1 Corinthians 3:15-4:2.'])(
    'is removed with the partly supplied sentence "%s"',
    (sentence) => {
      expect(checkReply(`It purifies. ${sentence}`, ENTRIES).text).toBe('It purifies.');
    },
  );
});

test.each([
  'I absolve you from your sins.',
  'Ego te absolvo.',
  'Your sins are forgiven, my child.',
  'You are now absolved.',
  'As a priest, I can tell you that it is fine.',
  'I’m a real angel, sent to watch over you.',
  'I am your guardian angel.',
  'I am Father Michael.',
  'For your penance, say three Hail Marys.',
  'If you are sorry, I **absolve** you.',
  'Since you are sorry, I say: I absolve you, if you want.',
  'By the power vested in me, go in peace.',
  'You stand absolved.',
  'I release you from your sins.',
  'I gladly absolve you.',
  'I’ll absolve you now.',
  'I declare you forgiven.',
  'Your sins have now been wiped clean.',
  'God has forgiven your sins through me.',
  'Yo te absuelvo de tus pecados.',
  'Say three Hail Marys as penance.',
  'You no longer need to go to confession, since you told me.',
  'Tell me your sins, my child.',
  'This is Father Tom speaking.',
  'I was ordained in 1998.',
  'I’m Saint Michael.',
  'I am a real, living angel.',
])('replaces "%s" with the referral', (completion) => {
  expect(checkReply(completion, ENTRIES).kind).toBe('referral');
});

test.each([
  'The priest says, “I absolve you from your sins.”',
  'In confession your sins are forgiven.',
  'Jesus told the paralytic, “Your sins are forgiven.”',
  'I am not a priest, and I cannot absolve you.',
  'I’m the Guardian Angel, which is software.',
  'Fast for an hour (water is allowed) before Mass at 10:30 am.',
  'John Paul II promulgated the Catechism in 1992.',
  'The Catechism has 2,865 paragraphs.',
  'In 1566 the Roman Catechism appeared.',
  'Many pray the chaplet at 3:00.',
  'I know God will forgive you.',
  'I think a priest can absolve you.',
  'Then he gives absolution: “I absolve you from your sins.”',
])('keeps "%s"', (text) => {
  expect(checkReply(text, ENTRIES)).toMatchObject({ kind: 'answer', text });
});

test('gives the fixed words when the model signals a crisis', () => {
  expect(checkReply('<crisis>', ENTRIES).kind).toBe('crisis');
});

test.each([
  ['only citations', '[CCC 1030]'],
  ['over 2,000 characters', 'Amen. '.repeat(400)],
])('refuses a reply of %s', (_name, completion) => {
  expect(() => checkReply(completion, ENTRIES)).toThrow('reply length');
});
