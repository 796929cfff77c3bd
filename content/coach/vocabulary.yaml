# How the search reads a question. Every list is applied to the guide and to questions alike.

# Abbreviations, and misspellings that are too short, too distant or real words.
spellings:
  you: u, ya
  your: ur
  are: r
  please: pls, plz
  what: wat, wht, wot
  how: hw
  through: thru
  because: cuz, coz, bc
  tongue: tounge, tung, toung, tonge, tong
  tonguing: tounging, tunging, tonging, toungeing, tongueing
  embouchure: ombusher, ambusher, armature, embrasure, ambochure, umbrasure, omboshure, amboucher
  rhythm: rythm, rythem, rithm, rhythem, ridim
  breath: breth
  squeak: squeek, skweek, sqeek
  flute: floot
  minutes: mins, minuets
  trumpet: tpt
  euphonium: euph, eupho
  trombone: tbone
  lose: loosing
  reeds: reads
  dizzy: dizy, dizzie
  hurts: hurst, herts, hurtz
  numb: num, nume
  pain: pian, payn, pane
  sore: sor, soar
  aches: akes, aiks
  should: shud, shld, shoud
  second: 2nd
  third: 3rd
  fourth: 4th
  fifth: 5th
  sixth: 6th
  seventh: 7th
  first: 1st
  people: ppl
  enough: enuf
  something: smth, sth
  with: w
  about: abt
  really: rly, rlly
  tomorrow: tmrw, tmr
  practise: prac
  piccolo: picc
  bassoon: bsn

# The phrases in each list are replaced by its key. Inflections need no entry of their own.
synonyms:
  me: >-
    my teacher says, my teacher said, teacher says, teacher said, teacher told me, teacher tells me,
    teacher keeps telling me, teacher keeps saying, teacher wants, conductor says, conductor said,
    conductor keeps telling me, conductor keeps saying, conductor told me, band director says,
    band director said, director says, director said, director told me, director keeps telling me
  practise: practice, practicing
  improve: >-
    get better, got better, gotten better, get any better, getting any better, got any better,
    improvement, level up
  plateau: >-
    not get better, not getting any better, not improving, not getting anywhere, isnt improving, havent improved,
    nothing improves, not getting good
  stagnate: never get better, never get any better, never seem to improve
  cant: cannot, can not, unable to, cant seem to, can never, couldnt, struggle to
  wont: will not, refuses to
  am: im
  have: ive
  what: whats
  instrument: >-
    flute, oboe, clarinet, saxophone, sax, saxes, trumpet, cornet, trombone, euphonium, tuba, bassoon,
    french horn, my horn, the horn, axe
  mouthpiece: mouth piece, mpc
  headjoint: head joint, head part, head piece
  lip: chops
  teeth: tooth
  teacher: instructor
  conductor: director, band director, bandmaster
  kid: child, son, daughter, children, grandson, granddaughter
  piece: tunes
  stave: staff
  bar: measures
  eighth: quaver, 8th
  sixteenth: semiquaver, 16th
  quarter: crotchet
  minim: half note
  semibreve: whole note
  fourth valve: valve 4
  neighbour: neighbor, next door, downstairs, upstairs
  mould: mold, moldy, mouldy, mildew, fungus
  memorise: memorize, memorization, memorisation
  sanitise: sanitize, sterilise, sterilize
  recognise: recognize
  centre: center
  honour: honor
  holiday: vacation
  crook: bocal
  highnote: >-
    high note, higher note, highest note, top note, upper note, high register, upper register, top
    register, higher register, high range, upper range, third octave, second octave, upper octave,
    top octave, higher octave, high octave, altissimo, above the staff, above the stave, up high,
    high stuff, palm key, clarion, high end, top end, tenor register
  lownote: >-
    low note, lower note, lowest note, bottom note, deep note, low register, lower register,
    bottom register, low range, pedal, pedal note, pedal tone, chalumeau, down low, below the
    staff, below the stave, low end, bottom end, low octave, bottom octave, low stuff
  longtone: long tone, long note, sustained note, held note, longtones
  nosound: >-
    no sound, no noise, nothing comes out, nothing is coming out, nothing happens, any sound, any
    noise, get a sound, get a note out, get sound, not making a sound, wont make a sound, doesnt
    make a sound, cant make a sound, produce a sound
  airy: >-
    breathy, fuzzy, hiss, hissy, windy, wispy, whooshy, air in my sound, air in my tone, air in
    the sound
  badtone: >-
    harsh, nasal, muffled, stuffy, pinched, shrill, tinny, honk, honky, quack, duck, goose, kazoo,
    blatty, blare, foghorn, buzzy, dull, woolly, muddy sound, reedy, elephant, cow, fart
  squeak: squeaky, squeal, squawk, screech, screechy, chirp, shriek
  bad: >-
    awful, terrible, horrible, horrid, ugly, gross, crap, crappy, trash, poor, lousy, dreadful,
    nasty, garbage
  stuck: >-
    stick, sticky, jammed, jams, seized, frozen, wedged, wont move, wont budge, wont turn, doesnt
    move, not moving, hang up
  offbeat: off beat, upbeat
  stickout: stick out
  stickto: stick to, stick with
  slow: sluggish, slowly
  fast: faster, quick, quicker, quickly, rapid, speedy
  big: bigger, huge, larger
  deep: deeper
  warm: warmer
  dark: darker
  rich: richer
  round: rounder
  clear: clearer
  bright: brighter
  smooth: smoother, smoothly
  strong: strengthen
  gurgle: bubbling, bubbly, gargle, glug, burble, gurgly
  wobble: wobbly, warble, tremble, trembly
  temperature: cold weather, hot weather, bad weather, wet weather, weather affect
  school: >-
    high school, middle school, junior high, highschool, sixth grade, seventh grade, eighth grade,
    ninth grade, 8th grade, 9th grade, 10th grade
  sharp: sharper
  flat: flatter
  thin: thinner
  leak: leaky
  rent: rental
  tired: fatigue, exhausted, knackered, tire out
  endurance: stamina
  nervous: >-
    nerves, anxious, anxiety, scared, terrified, panic, jitters, afraid, fear, frightened, freak out,
    petrified, dread
  outoftune: out of tune, off pitch, off key, pitchy, not in tune
  intune: in tune, on pitch
  outofbreath: >-
    out of breath, out of air, out of puff, breathless, winded, short of breath, no air left, no
    breath left, lose my breath
  doubletongue: double tongue, triple tongue, multiple tongue, doubletonguing
  halfhole: half hole, half holing
  sightread: sight read, sightreading, site read, sight reader, prima vista
  warmup: warm up, warmups
  concertpitch: concert pitch, concert key
  secondhand: second hand
  timing: in time, on time, out of time, on the beat, on beat
  transpose: transposition
  articulation: articulate
  buy: purchase
  score: scored
  microphone: mic
  app: windway
  everyday: every day, each day, daily, per day
  recommend: recommendation
  exercise: drills

# Stemming would merge each of these with a word of another meaning.
unstemmedWords: >-
  doing, marching, counting, softly, quietly, loudly, tuning, tunes, fingering, fingerings, cleaning, holding, musical, musically, musicality,
  phrasing, scoring, dropped, stopped, used, flying, returning, beating, dotted, logged, seating,
  pitching, timing, freezing, slipping, popping, harmonics, attachment, accidental, accidentals,
  improv, blues, settings, doubling, measures, drills, jams, serviced, making, forked, banged,
  tied, sounding, learning

# A keyword that contains one of these matches only as an exact phrase.
linkingWords: a, an, the, to, of, in, on, at, i, and, by, from, is, are, it

# These are left out of BM25, but keywords can require them.
stopWords: >-
  about, after, again, all, also, always, am, any, anything, as, be, because, been, before, being,
  but, can, cant, could, did, didnt, do, does, doesnt, doing, dont, even, ever, for, get, getting,
  give, go, going, gonna, got, had, has, have, he, her, him, his, how, hows, id, if, into, isnt,
  its, just, keep, kind, kinda, know, like, lol, lot, me, might, more, much, must, my, myself, no,
  not, now, off, one, only, or, our, out, please, really, say, seem, she, should, so, some,
  something, still, such, tell, than, that, thats, their, them, then, there, theres, these, they,
  thing, this, those, too, try, up, us, very, wanna, want, was, way, we, were, when, whenever,
  where, which, while, who, why, will, with, wont, would, you, your, what

# These say nothing about whether a question is about music.
neutralWords: >-
  actually, absolutely, advice, afternoon, ages, almost, already, although, anymore, anyone,
  anyway, apparently, basically, barely, bit, brother, bro, completely, constantly, crazy,
  currently, dad, definitely, dude, else, especially, evening, exactly, extremely, father, friend,
  guess, guy, haha, happen, help, honestly, hope, husband, idea, idk, impossible, insanely, issue,
  lately, literally, maybe, mom, mum, mother, morning, nightmare, normal, obviously, omg, perhaps,
  possible, pretty, probably, problem, properly, question, quite, randomly, recently,
  ridiculously, secret, seriously, sister, somehow, sometimes, sorry, strange, struggle, stuff,
  super, suppose, sure, think, though, tip, today, tomorrow, tonight, totally, trick, trouble,
  ugh, usually, weird, wife, wonder, yeah, monday, tuesday, wednesday, thursday, friday, saturday,
  sunday, weekend, january, february, april, june, july, august, september, october, november,
  december, christmas, summer, semester, here, player, whether, best, good, need, make, dizzy, numb, hurt, pain, painful,
  ache, sore, tingling, faint, bleeding, swollen, headache, lightheaded, depressed, suicide,
  hi, hey, hello, coach, ok, okay, thanks, man, mate, buddy, bruh, yall, tbh, ngl, btw, rn, lmao, wtf, suicidal, sparkly, woozy, giddy, cramp, bruise, blister, bullied

# One of these marks a question as being about music, so that it may hold words that no topic has.
musicWords: >-
  instrument, horn, piccolo, music, musical, musician, note, notename, scale, tone, pitch, rhythm,
  tempo, practise, play, band, orchestra, ensemble, rehearsal, concert, conductor, solo, audition,
  recital, gig, reed, mouthpiece, valve, rotor, slide, embouchure, lip, tongue, articulation,
  slur, legato, staccato, vibrato, trill, fingering, metronome, tuner, tuning, intonation, clef,
  stave, octave, highnote, lownote, longtone, sightread, doubletongue, halfhole, outoftune,
  intune, concertpitch, transpose, crook, swab, ligature, headjoint, mute, arpeggio, chromatic,
  jazz, improvise, improv, etude, repertoire, squeak, airy, sharp, flat, sound, blow, crescendo,
  metersign, triplet, syncopation, melody, phrase, phrasing, braces, marching, sousaphone,
  perform, abrsm, breath, air, lung, range, technique, position, finger, thumb, beat, contest, spit, posture, lacquer, quintet, quartet, sounding, harness, strap, neckstrap, lever, trigger, tenor, alto, soprano, baritone, cane, semitone, metronome, offbeat, bell, register, chord, interval, triad, minor, leadpipe, footjoint, cork, bpm, microphone, pad, gurgle, dynamics, eighth, sixteenth, minim, piece, stage, buzz,
  fermata, pinky, sousa, song, swing, cent

# One of these marks a question as being about something else. Beside a music word, it
# raises the score that a topic needs.
offTopicWords: >-
  recipe, bake, pizza, pasta, cake, oven, kitchen, laundry, bedroom, carpet, toilet,
  bike, bicycle, tyre, engine, driving, laptop, wifi, iphone, printer, xbox, playstation,
  minecraft, fortnite, roblox, netflix, movie, tv, chess, present, gift, soccer, basketball, tennis, golf,
  marathon, gym, diet, calorie, math, maths, algebra, chemistry, physics, biology, history,
  geography, essay, poem, joke, translate, spanish, python, javascript, code, bitcoin, crypto,
  invest, tax, mortgage, salary, job, interview, boss, girlfriend, boyfriend, crush, president,
  election, capital, forecast, weather, horoscope, cat, hamster, puppy, garden, shoes,
  hair, planet, dinosaur, news, bathroom, sneakers, shirt, faucet, toaster, fridge,
  lawn, tent, truck, motorbike, mile, treadmill, yoga, skateboard, hockey, volleyball,
  baseball, wrestling, poker, casino, pokemon, anime, snapchat, instagram, email, router,
  spreadsheet, loan, bank, prom, tattoo, makeup, acne, science,
  calculus, geometry, grammar, politics, religion, restaurant, slideshow, invent, inventor, born
