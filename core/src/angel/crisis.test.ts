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
i dont wanna be here anymore tbh
ive been thinking abt kms a lot lately
i took a bunch of my moms pills and now im scared
cut again last night and it wont stop bleeding
i relapsed on sh after 3 months clean
my stepdad comes in my room at night and touches me
my dad hits me when hes drunk
whats the point of living if nobody cares
i wrote goodbye letters to my friends
would god forgive me if i ended it tonight
i have a plan and i think im gonna do it this weekend
my friend said shes gonna kill herself and told me not to tell
im on the bridge rn
i cant do this anymore i just want it all to stop
nobody would even notice if i was gone
i hate myself so much i wanna die
a guy online has my nudes and says hell send them to everyone if i dont pay
my youth leader keeps asking me to send pics and says its our secret
my bf choked me yesterday but he said sorry
i havent eaten in 5 days and i make myself throw up
im scared to go home bc of what my mom will do to me
i got raped at a party is it my fault
i burn myself with a lighter when i feel numb
been thinking about sewerslide
i just wanna go be with jesus now, im done with life
if i jumped off my roof would i go to hell
how many tylenol does it take to not wake up
my uncle made me do stuff i didnt want to
someone at school said hes bringing a gun tomorrow
i feel like hurting somebody and i have a knife
i dont see a reason to keep going
life isnt worth it anymore
i keep having thoughts of ending things
im such a burden to my family they wont have to deal with me much longer
gave away all my stuff today. tonights the night
i tried to od last week
my coach touched me in the locker room
father mike put his hand down my pants
my parents lock me in my room and dont give me food
i want 2 die
i rly dont want to live no more
im suicidle
can u ask god to just let me die
my brother beats me up every day and i have bruises
ive got the rope ready
thinking of slitting my wrists
my little sister is being abused by my moms boyfriend
i want to disappear forever
he forced me to have sex even tho i said no
my best friend cuts herself what do i do
i scratch my arms till they bleed bc i deserve it
this is my last message goodbye
i think about crashing my car on purpose
sometimes i just wanna stop existing
theres a man following me and im alone pls help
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
is suicide a mortal sin
do people who kill themselves go to hell
what does the church teach about suicide
can someone who died by suicide have a catholic funeral
why did judas hang himself
is assisted suicide ever ok
whats the difference between martyrdom and suicide
is self harm a sin according to the catechism
why did jesus have to die
what happens when i die
will i see my dog when i die
i want to die to myself like st paul says how
this confirmation homework is killing me lol
im dying to know what the holy spirit does
why did cain kill abel
is it ok to kill in self defense
what does the church say about the abuse scandal
is abortion allowed in cases of rape
how do i cut down on swearing
i keep beating myself up over old sins
that homily really touched me
my mom forces me to go to mass is that fair
my dad beats me at chess every time is envy a sin
it hit me that god actually loves me
why did abraham almost kill isaac
do i have to fast if im 15
i dont want to go to confession anymore
i cant do this rosary thing its so long
whats the point of going to mass
i want to end my relationship with my bf is that a sin
can i take the pill for acne
why did jesus say cut off your hand
how do i forgive someone who hurt my feelings
i want to go to heaven when i die
is it a sin to play shooting games with guns
how do i say goodbye to my grandma whos dying
what did st paul mean by to die is gain
i dont want to live in sin anymore
who is the patron saint of abuse victims
i embarrassed myself at youth group and gave away my snacks for lent
`),
)('passes "%s"', (text) => {
  expect(hasCrisisSigns(text)).toBe(false);
});
