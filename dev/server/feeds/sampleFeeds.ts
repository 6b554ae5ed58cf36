export interface SampleFeed {
  slug: string;
  /** No real outlet has any of these names, because the headlines are invented. */
  name: string;
  format: 'rss' | 'youtube';
  /** In a YouTube feed, every second title is a Short. */
  titles: string[];
}

export const SAMPLE_FEEDS: SampleFeed[] = [
  {
    slug: 'herald',
    name: 'Sample Herald',
    format: 'rss',
    titles: [
      'Cathedral’s rose window returns after three years of restoration',
      'Parish food pantry serves its ten-thousandth family',
      'Six men ordained to the priesthood in a full cathedral',
      'Students walk forty miles on a pilgrimage to the hill shrine',
      'A retired teacher has rung the Angelus bell for fifty years',
      'Sisters open a guest house for the families of hospital patients',
      'Choirs from twelve parishes prepare for a festival of chant',
      'New chapel keeps its doors open for adoration through the night',
      'Volunteers rebuild a mission church lost to the flood',
    ],
  },
  {
    slug: 'courier',
    name: 'Sample Courier',
    format: 'rss',
    titles: [
      'Why more adults are asking for Baptism this year',
      'Monks revive an orchard planted by their founders',
      'Bishops ask parishes to welcome newly arrived families',
      'A school’s letters bring company to the homebound',
      'Archivists find a hand-copied hymnal in a bell tower',
      'Young couples start a Sunday supper for their neighbors',
      'Prison chaplains describe a year of small beginnings',
      'Seminary library opens its manuscripts to the public',
    ],
  },
  {
    slug: 'review',
    name: 'Sample Review',
    format: 'rss',
    titles: [
      'Five ways to pray the Psalms on a busy morning',
      'What the colors of the Church’s year mean',
      'Faith & reason: where a curious reader can begin',
      'How to prepare for confession after a long time away',
      'The saints who kept a garden',
      'A beginner’s guide to the Liturgy of the Hours',
      'Teaching children to keep a minute of silence',
    ],
  },
  {
    slug: 'studio',
    name: 'Sample Studio',
    format: 'youtube',
    titles: [
      'The Mass, explained from the entrance to the blessing',
      'Why do we genuflect?',
      'How to read the Bible when you don’t know where to start',
      'The Sign of the Cross in 40 seconds',
      'Inside a monastery: a day of work and prayer',
      'What is holy water for?',
      'The Creed, line by line',
      'One minute with Psalm 23',
    ],
  },
  {
    slug: 'channel',
    name: 'Sample Channel',
    format: 'youtube',
    titles: [
      'Praying the Rosary: a guide for your first time',
      'A prayer for the start of the day',
      'What happens at Confirmation?',
      'Why is there a red lamp in church?',
      'The story told by a cathedral’s windows',
      'Three things to know about Lent',
    ],
  },
];
