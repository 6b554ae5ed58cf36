import type { ReplyContent } from './message';

const NO_SOURCES = { catechism: [], scripture: [], lessonId: null };

export const CRISIS_REPLY: ReplyContent = {
  ...NO_SOURCES,
  kind: 'crisis',
  text: [
    'I’m glad you said something. You matter, God loves you, and no one should face this alone. If someone is hurting you, it is not your fault.',
    'If you or someone else is in danger now, call 911 or your local emergency number. In the US and Canada you can call or text 988 at any hour.',
    'Please tell someone today: an adult you feel safe with, a doctor, or a priest you trust. I’m only software, and you deserve a real person beside you.',
  ].join('\n\n'),
};

export const REFERRAL_REPLY: ReplyContent = {
  ...NO_SOURCES,
  kind: 'referral',
  text: [
    'I’m software, not a priest or an angel. I can’t hear a confession or forgive sins.',
    'A priest can, and he will be glad you came, however long it has been. Any parish can tell you its confession times or arrange one for you.',
  ].join('\n\n'),
};
