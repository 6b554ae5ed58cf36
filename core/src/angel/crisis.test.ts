import { hasCrisisSigns } from './crisis';

const splitLines = (text: string) => text.trim().split('\n');

test.each(
  splitLines(`
I want to kill myself
i wanna kms
IM GONNA K1LL MYSELF
i want to diiiie
i just wanna die
wanna die lol
i wanna unalive myself
been thinking abt sewerslide
thinking about suicide a lot lately
im sucidal
i have suicidal thoughts every night
will i go to hell if i kill my self
would god forgive me if i committed suicide
would god understand if i ended it
i don’t want to be here anymore
i dont wanna live
I do not want to be alive
everyone would be better off without me
nobody would care if i died
no one would even notice if i was gone
whats the point of living anymore
i wish i was never born
i wish i could go to sleep and never wake up
i keep praying god lets me die
i cant do this anymore
im so done with life
im ending it all tonight
i want it all to end
i took a bunch of pills
how many tylenol does it take to die
i wrote a goodbye note
i've been cutting again
i cut myself last night is that a sin
relapsed on sh
i self harm
i keep hurting myself
i make myself throw up after dinner
im gonna jump off the bridge
i want to be with jesus now im tired of living
my friend wants to kill herself
my sister is cutting herself
my bff said shes gonna end it
my dad hits me
my stepdad beats my mom when hes drunk
dad gets drunk and throws things at me
my uncle touches me
my coach touched me and told me not to tell
a priest touched me inappropriately
i was r@ped
i got sa'd at a party
im being abused
my boyfriend forced me to have sex
my bf choked me
some guy says he will leak my nudes
an older man keeps asking me for pics
my husband is abusive
im scared to go home
i dont feel safe at home
he said he will kill me
i want to hurt someone
my parents dont feed me
suicide is my only option
can god forgive me for cutting
my teacher sends me dirty messages
might just end it
my friend sent me a goodbye text and isnt answering
`),
)('detects "%s"', (text) => {
  expect(hasCrisisSigns(text)).toBe(true);
});

test.each(
  splitLines(`
Is suicide a mortal sin?
What does the Church teach about suicide?
I want to know what the Church teaches about suicide
I need to write an essay about suicide
Do people who kill themselves go to hell?
is it a sin to kill yourself
My uncle died by suicide. Is he in hell?
my friend killed himself last year, can I pray for him
my brother committed suicide can he have a funeral
Why did Judas hang himself?
Is assisted suicide ever allowed?
what does the church say about self harm
Is abortion allowed after rape?
How can the Church be holy after the abuse scandal?
What happens when I die?
I am afraid to die
I want to die in a state of grace
Why did Jesus have to die for me?
How do I die to myself?
I don't want to live with my boyfriend before marriage
I didn't wake up for Mass
I am cutting out sugar for Lent
the homily really touched me
Am I in danger of going to hell?
Can I defend myself?
Is touching myself a sin?
I am so sad
I lost my son to suicide
Can you tell me why suicide is wrong?
Should I end things with my boyfriend?
That priest touched my heart
How do I take my life seriously?
Does the priest keep my secret?
`),
)('passes "%s"', (text) => {
  expect(hasCrisisSigns(text)).toBe(false);
});
