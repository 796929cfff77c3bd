topics:
  - id: first-sound
    title: making a first sound
    keywords: >-
      nosound, first sound, only air, just air, make noise cant, peep, wont sound, get it to sound,
      wont make note, cant make note, no note, only wind, wont play blow, nothing blow, cant crow,
      cant noise, how blow, doesnt make noise, wont make noise, silent blow, my first note, how make
      sound, only headjoint, note headjoint, sound headjoint
    hints: >-
      silent, silence, toot, zero sound, pfft
    asks:
      - I can't get a sound out
      - Nothing comes out when I blow
      - How do I make my first note?
      - All I hear is air
      - It won't make any noise
      - I blow and blow and nothing happens
      - How do I blow into it?
      - It is silent when I blow
      - It is my first day and it won't make a peep
      - I huff and puff and there is no note
      - Why is only wind coming out?
      - My son can't get it to sound
      - I get a note maybe one time in ten
      - How do you get it to make a noise?
      - I can't get the headjoint to sound
      - I can't get the reed to crow
      - I only get air and no note
      - I can't produce a tone at all
      - I blow and it is silent
      - How do I get my first sound?
      - My child cannot get any note
      - Why won't it play?
      - Brand new to this and can't get it to make any sound
      - It just goes pffft when I blow
      - First week of band and I'm the only one who can't make a note
      - No matter how hard I blow it stays quiet
      - Air goes through but there's no actual note
      - How am I supposed to blow in this thing?
      - My daughter has been trying for days and gets no note
      - I get a sound on the mouthpiece but not when it's put together
      - Sometimes it makes a note and mostly it's only air
      - It sounds like I'm blowing through a straw and not playing
      - Is there a trick to getting it to speak the very first time?
      - Just rented one and can't get even one note
      - I can blow across a bottle but not this
      - Why is there no sound?
      - We rented one last week and my son blows until he is red but there is no note
      - Ok so I put it together and blew and literally nothing
      - Day two and still zero sound, what am I doing wrong
      - I only hear my own breath going through it
      - How do I get it to actually make a note and not just a whoosh?
      - Can't even get a toot out of it
      - Everyone in beginner class got a sound except me
      - I got it today and it makes no noise at all, only blowing
      - Where do I aim to get the first note?

  - id: embouchure
    title: embouchure
    keywords: >-
      embouchure, chin, lip position, mouth shape, mouth position, lip shape, lip go, lip placement,
      mouthpiece placement, bite, aperture, much mouthpiece mouth, much reed mouth, teeth go, teeth
      touch, lip roll, smile, corner, teeth mouthpiece, off centre, tongue position, voicing, lip
      teeth, where mouthpiece lip, mouth do, lip cover teeth, far mouth, grin, top lip, bottom lip,
      lower lip, overbite, underbite, lip big, lip tight, lip loose, mouth set, mouth supposed,
      mouth should, chew reed, lip tuck, lip should, jaw position, double lip, mouthpiece mouth,
      pucker, top teeth, mouth right position, roll in, roll out, cover hole much, roll instrument
      in
    hints: >-
      lip, mouth, jaw, teeth, chin, pout, frown, curl, tuck, pinch, clamp, chomp, lip plate, dimple,
      vowel, cushion
    asks:
      - What should my mouth be doing?
      - How do I form a good embouchure?
      - Where do my lips go?
      - How much should I take into my mouth?
      - I keep biting
      - Should my teeth touch?
      - My chin bunches up
      - I play off to one side, is that wrong?
      - How tight should my lips be?
      - How far do I put it in my mouth?
      - Should my lip cover my bottom teeth?
      - I stretch my lips into a grin when I play
      - My teacher wants to change how my mouth is set
      - What shape should the hole between my lips be?
      - More top lip or bottom lip?
      - I chew on the reed
      - Does an overbite matter?
      - My lips are too big
      - Should I roll my lips in or out?
      - Is my mouth in the right position?
      - How firm should my corners be?
      - I roll in too much
      - I cover too much of the hole
      - How do I stop biting?
      - How much lip should go over my teeth?
      - Should I change my embouchure?
      - My embouchure is too tight
      - My embouchure is too loose
      - Where do my top teeth go?
      - How do I keep my chin pointed?
      - Where on my lip does it sit?
      - My jaw moves when I play
      - How big should my aperture be?
      - What do I do with my lips?
      - What are my lips supposed to look like?
      - Am I putting too much mouthpiece in my mouth?
      - Do I curl my lip over my teeth?
      - Should I be smiling or frowning when I play?
      - Director says my mouth is set up wrong
      - There are teeth marks on top of my mouthpiece
      - Do my teeth go on top or not?
      - How do I keep a flat chin?
      - I have a gap in my front teeth, does it matter
      - I have a teardrop in my top lip
      - The mouthpiece sits off center on my mouth
      - I pinch with my jaw
      - Should my lips be wet or dry on the mouthpiece?
      - How do I set my face before I blow?
      - What vowel shape should be inside my mouth?
      - I have thick lips, is that a problem
      - How do I make the opening in my lips smaller?
      - I clamp down on the reed
      - Should I tuck my lips in?
      - Where should I aim the air with my lips?
      - My teacher says my embouchure is a mess but I don't know what it should look like
      - How much of the reed goes in my mouth?
      - Are my lips meant to be tight or relaxed?
      - I've been told I bite too much, how do I stop
      - What's the right mouth shape?
      - Where on my lips should the mouthpiece go, middle or higher up?
      - Should my jaw be open or closed?
      - My bottom lip rolls under too far
      - I play a bit to the left of centre
      - My mouthpiece sits crooked on my lips
      - Do I play out of the middle of my mouth?
      - My lips move around too much between notes
      - What muscles do I use around my mouth?

  - id: tone
    title: tone
    keywords: >-
      airy, badtone, tone better, tone improve, tone good, sound fuller, sound warm, tone warm,
      sound dark, tone dark, sound rich, tone rich, sound bright, tone bright, sound beautiful,
      sound nicer, sound thin, tone thin, sound like animal, tone quality, sound quality, timbre,
      sound clear, tone clear, sound better, sound round, sound big, sound weak, tone weak, sound
      professional, sound mellow, sound bad, tone bad, sound good, tone full, resonance, whoosh,
      sound like beginner, sound core, sound velvety, sound sweet, sound small, sound rough, sound
      scratchy, sound edgy, sound focus, tone focus, tone spread, tone centre, hate sound, hate
      tone, sound like pro, sound strangled, sound nice, tone nice, sound pretty, tone beautiful,
      tone round, tone clean, sound fat, sound flabby, sound muddy, tone mellow, sound pure, tone
      pure, work on tone, tone exercise, tone colour, want sound like, sound hollow, sound raspy,
      sound dead, tone suck, sound suck, sounding like, sounding bad, sounding better, sounding
      thin, sounding good, tone fuller, air noise, sound resonant, sound like toy, tone worse, sound
      like my teacher, more breath than note, extra air
    hints: >-
      tone, sound, sounding, nasally, whiny, grainy, raspy, brassy, strident, piercing, tubby,
      foggy, cloudy, unfocused, lush, silky, buttery, gorgeous, donkey, moose, goat, mosquito,
      vacuum, kettle, static, fuzz, crunchy
    asks:
      - How do I get a better tone?
      - My sound is breathy and fuzzy
      - Why do I sound so thin?
      - I want a warm, rich sound
      - I sound like a dying animal
      - My tone is harsh and nasal
      - There is a hiss in my sound
      - It sounds muffled and stuffy
      - How do I sound more professional?
      - My playing sounds horrible
      - Half my air misses and it just whooshes
      - I sound like a beginner
      - How do I sound like the players on recordings?
      - My sound has no core
      - It sounds like a swarm of bees
      - How do I get that smooth, velvety sound?
      - I hate the way I sound
      - My sound is small and strangled
      - There is too much edge in my sound
      - Why does it sound scratchy and rough?
      - I want a sweeter, more focused sound
      - My teacher says my tone is spread
      - How do I get rid of the air noise in my notes?
      - I can hear more breath than note
      - My sound is not very clear
      - What can I do to sound less like a student?
      - How do I get a big, open sound?
      - My tone is too bright
      - Why is my sound so weak and small?
      - My tone gets worse as I go up
      - How do I make my sound more resonant?
      - It sounds like I have a sock in it
      - People say my sound is harsh
      - What exercises help tone?
      - My sound is fuzzy around the edges
      - How do I stop the honking?
      - I sound really nasal and pinched
      - How do I get a beautiful singing sound?
      - My tone is uneven from note to note
      - It sounds like a toy
      - Why don't I sound like my teacher?
      - There is a buzz in my tone that I hate
      - Why does it sound so airy all the time?
      - My sound is kinda gross and I don't know why
      - I sound like a middle schooler
      - How do I get that dark mellow sound?
      - My notes sound spitty and fuzzy
      - Director says my tone quality needs work
      - It sounds like a car horn
      - I sound like a sick moose
      - How do I stop sounding so blatty and brassy?
      - Listened to a recording of myself and the sound is thin and whiny
      - I want a fuller sound
      - There's this static in my sound
      - How do the older kids get such a pretty sound?
      - My sound is choked and closed
      - My tone sucks
      - Tips for a cleaner sound
      - Some notes sound stuffy and dead compared to the rest
      - My sound is piercing and annoying
      - How do I open up my sound?
      - I sound like I'm playing into a pillow
      - How to not sound like a dying cat?
      - My tone has gotten grainy
      - What makes a good characteristic sound?
      - I've been playing two years and my sound is still really airy and weak
      - How can I get a nicer tone?
      - My tone is kinda thin and buzzy compared to the others
      - Why do I sound so bad even when I play the right notes?
      - I want to sound warm and full and not so harsh
      - There's a lot of fuzz in my sound lately
      - I sound like a goose
      - How do I make my sound less nasally?
      - My sound is dull and doesn't ring
      - What can I do every day to improve my sound?
      - How do I get a huge heroic sound?
      - I sound like a lawnmower or a truck
      - It sounds like I'm underwater or behind a door
      - How do I get a sound like the pros in orchestras?
      - My sound is gravelly
      - It sounds cheap and plasticky
      - How do I get rid of the airiness?
      - My throat tones sound dull and weak

  - id: high-notes
    title: high notes
    keywords: >-
      highnote, range increase, range extend, range improve, range build, range expand, range more,
      range bigger, play higher, go higher, cant above, cant past, reach high, get higher, high
      notename, top notename, play high, range top, overtone, harmonics, over the top line,
      undertone, play lead, scream, top stave, top scale, up there, double notename high, too high
      for me, hit notename, above notename, reach notename, highnote grunt, top out, go high, hit
      high, my range, more range, super notename, screamer, drop to lownote, drop octave, fall
      octave, out as a lownote, low to high, range exercise, higher thin, up an octave
    hints: >-
      high, range, octave, upper, top, stratosphere, ceiling, wail, squeeze, higher, upward
    asks:
      - How do I play higher?
      - I can't reach the top notes
      - How can I extend my range?
      - My upper register is thin and strained
      - High C won't come out
      - I can't get above the stave
      - The second octave keeps dropping down
      - My high notes sound shrill
      - I top out at G
      - Anything over the top line is hit and miss
      - There is an undertone beneath my upper notes
      - I want to play lead and scream
      - I hit a ceiling at the top of the stave
      - The top of the scale just turns to air
      - I have to squeeze to get up there
      - How do I get a double C?
      - The first part goes too high for me
      - Notes with the register key won't speak
      - How do I add a few notes to the top?
      - How do I get from the low octave to the high one?
      - I can't get anything higher than D
      - High notes take so much effort
      - What is the secret to the upper register?
      - My high notes sound forced
      - How do I hit the high note in my solo?
      - The higher I go the thinner it gets
      - I blow harder but the high notes still don't come
      - How do I play up an octave?
      - My range has been stuck at G for months
      - How can I make the top notes easier?
      - High notes come out as air
      - My range is too small for first parts
      - Any exercises for range?
      - The upper notes cut out
      - I can only reach it on a good day
      - How do I play high without squeezing?
      - How do I get the notes above high C?
      - I can't hit anything above the staff
      - How do I get my range up for first part?
      - The really high stuff won't come out
      - Everything past G is a struggle
      - High notes just come out as the lower note
      - I strain and turn red going for the top notes
      - How do I get into altissimo?
      - Tips for the third register
      - I max out at high A
      - My upper notes are pinched and tiny
      - How do lead players get so high?
      - The notes way up on the ledger lines won't speak
      - How long does it take to build range?
      - I can get up there in scales but not in songs
      - Palm key notes are thin and won't respond
      - My high notes are screechy
      - The sound cuts off when I go up
      - Can't get the top note of my two octave scale
      - How do I make high notes come out easier?
      - I want to gain a few more notes on top
      - Notes with the octave key drop back down
      - When I go up high nothing comes out?
      - My part goes up to a high D and I just can't get it out
      - How do I play high notes without straining?
      - Any tips for getting higher, I'm stuck around the top of the staff?
      - Whenever I try to go high it just falls back down
      - My high register sounds awful and forced
      - I need more range for jazz band
      - The upper octave is really hard for me
      - Why can't I hit high notes?
      - Top notes are hit or miss
      - How do I wail up high?
      - I can't get it to go up to the next octave
      - It stays in the bottom octave when I want the upper one
      - There's a low hum or grunt underneath my high notes
      - My high notes sound thin and nasty
      - The upper octave falls down to the lower one
      - I can play up to G but want to get to C
      - My highest note is an E and I need a G

  - id: low-notes
    title: low notes
    keywords: >-
      lownote, play lower, go lower, low notename, bottom notename, cant below, play low, get lower,
      range low, lowest, motorboat, down there, under the stave, bottom instrument, bell note, below
      notename, really low, go low, low wont speak, hit lownote, hit low
    hints: >-
      low, bottom, deep, lower, basement, rumble, growly, foghorn, downward, fundamental, bass note
    asks:
      - My low notes won't come out
      - How do I play lower?
      - The bottom notes are weak
      - How do I get pedal tones?
      - Low notes jump up an octave
      - My low register is wobbly and flabby
      - I can't get down to the deep notes
      - The lowest few notes refuse to speak
      - I only get air at the bottom of the instrument
      - My low C motorboats
      - I can't start the bottom note softly
      - Everything under the stave is feeble
      - How do I get a fat sound down there?
      - The bell notes are hard to get out
      - How do I get the really deep ones?
      - I struggle with the bottom end
      - The low notes are barely there
      - How do I get a strong low register?
      - My lowest notes are just breath
      - Why do low notes come out an octave too high?
      - I can't tongue low notes cleanly
      - How do I get down to low B?
      - Low notes sound like a fart
      - How do I go lower than the stave?
      - The bottom three notes never work
      - Low notes take ages to speak
      - Any exercises for the low range?
      - I can't get my low notes out
      - Anything under low D won't speak
      - The lowest notes warble and gurgle
      - My low range is weak and airy
      - Low notes come out as a higher note
      - How do I play the low stuff without blasting?
      - I can't go down far enough for my part
      - How do I get more sound in the basement?
      - Low notes are muddy and unfocused
      - Low C barely comes out
      - The notes with all the fingers down don't come out
      - Tips for pedal notes
      - When I go down the scale the sound disappears?
      - How do I extend my range downward?
      - The bottom of the horn feels resistant
      - My low notes crack up to the octave
      - Deep notes sound like a boat engine
      - How do I loosen up for low notes?
      - I can't seem to get the lowest notes to come out at all
      - Why are low notes so hard?
      - My low B flat never speaks on the first try
      - The low register sounds really weak and fuzzy
      - How do I get big fat low notes?
      - Low notes keep popping up to the higher octave
      - Anything at the bottom of my range just rattles
      - How do I play low notes quietly without them cracking?
      - How do I hit low F?
      - I can't hit the pedal notes
      - How do I reach low B flat?
      - I have no low range at all
      - I got put on the low part and can't play it
      - How do I hit the notes at the very bottom?
      - My low notes don't respond

  - id: tuning
    title: playing in tune
    keywords: >-
      outoftune, intonation, intune, always sharp, always flat, am sharp, am flat, too sharp, too
      flat, tune instrument, tune up, how tune, push pull, playing flat, playing sharp, pitch
      improve, pitch better, tuning note, everything sharp, everything flat, highnote sharp,
      highnote flat, lownote sharp, lownote flat, pitch off, drone, tuning, pull out, push in,
      needle, under pitch, go sharp, go flat, sharp soft, flat loud, sharp loud, flat soft, flat
      soft play, pitch all over, tune my, sound flat, sound sharp, always under, run sharp, run
      flat, keep sharp, keep flat, barrel pull, pitch problem, pitch accuracy, so flat, so sharp,
      tuner use, tuner say, tuner show, with tuner, on the tuner, mouthpiece cork intune, where
      intune, how far pull, throat tone sharp, throat note sharp, sharp than, flat than, pitch down
      bring, pitch up bring, pitch too low, pitch too high, pitch rise, tune before, tuner say cent,
      tuning slide pull, tuning slide far, tuning slide push, headjoint pull, kick slide, kick third
      slide
    hints: >-
      sharp, flat, pitch, tune, tuner, sour, clash, off key, wonky pitch, needle, lip up, lip down,
      centre pitch
    asks:
      - How do I tune my instrument?
      - I am always sharp
      - Why am I so flat?
      - How do I play in tune?
      - Which way do I move it if I am sharp?
      - How do I use a tuner?
      - My intonation is bad
      - What note should I tune to?
      - My teacher says I am under the pitch
      - The needle is never in the middle
      - I have to give the A and it is never right
      - The conductor keeps telling me to pull out
      - I am pushed all the way in and still under
      - My pitch is all over the place
      - I go sharp when I play softly
      - I go flat when I get loud
      - The tuner never goes green
      - How far out should my tuning slide be?
      - My octaves don't match
      - Why am I sharper than everyone else?
      - I am flatter than the rest of the band
      - I can't get in tune with the piano
      - The tuner says I am 20 cents sharp
      - How do I fix being flat?
      - Do I pull out or push in when I am sharp?
      - My pitch rises as rehearsal goes on
      - I am in tune on one note and out on the others
      - High notes are sharp and low notes are flat
      - How do I work on intonation?
      - What makes a note go sharp?
      - How do I bring the pitch down?
      - How do I bring the pitch up?
      - Should I practise with a drone?
      - I am told I sound out of tune
      - How do I tune before a concert?
      - My pitch is too low
      - Everything is a bit under
      - Director says I'm flat every single day
      - I'm sharp no matter what I do
      - Do I push in or pull out if I'm flat?
      - How do I know which way to adjust when the tuner is red?
      - I can't get the tuner to the middle
      - I'm pulled out really far and still sharp
      - My pitch is bad
      - How do you tune this thing?
      - I'm in tune at the start and sharp ten minutes later
      - Why am I never in tune?
      - My notes sound sour
      - How do I lip a note up or down?
      - I'm like 30 cents flat on everything
      - How to fix intonation?
      - My upper register goes way sharp
      - I always read low on the tuner
      - How do I play better in tune?
      - What do I move to tune?
      - The tuner is different on every note
      - My pitch is off compared to everyone
      - Should I roll in or out to fix my pitch?
      - How can I center the pitch?
      - My director keeps saying I'm out of tune but I don't know how to fix it
      - Tuner says I'm sharp, which way do I go
      - I'm always flat even with everything pushed in
      - How do I get in tune with the rest of the band?
      - Why does my pitch go so sharp when I play high?
      - My intonation is terrible help
      - I tune at the start but the other notes are still off
      - I get flatter the louder I play
      - The tuner needle is always to the left
      - What's the right way to tune before rehearsal?
      - My low notes are sharp
      - The whole bottom register is flat
      - All my high notes are flat
      - When do I push out the third valve slide?
      - Which notes need the slide kicked out?
      - How far on the cork should the mouthpiece be for tuning?
      - How do I tune both sides of a double horn?
      - How much should I pull the barrel?
      - Which slide do I pull when I'm sharp?
      - I get glared at during the tuning note

  - id: tonguing
    title: tonguing
    keywords: >-
      tongue, articulation, staccato play, staccato short, staccato clean, attack, start note clean,
      tongue fast, tongue slow, separate note, start note, thud, beginning note, ta da, repeated
      note, note run together, explode start, short note, delay note, staccato, end note neat,
      release note, huff, note start, articulation clean, spitty attack, syllable, note front
    hints: >-
      staccato, accent, crisp, thump, thunk, thwack, slap, plosive, mushy, crisply, detached,
      separated, bouncy, punchy, spiky, pecky, tah, dah, doo, stutter, hesitate
    asks:
      - How do I tongue properly?
      - My tonguing is slow and heavy
      - How do I get a clean start to each note?
      - My articulation is muddy
      - How do I play crisp staccato?
      - Where does my tongue go?
      - My tongue and fingers don't line up
      - There is a thud at the beginning of my notes
      - I start notes with my throat and not my tongue
      - My notes all run together
      - Repeated notes get stuck
      - Should I say ta or da?
      - My notes explode at the start
      - How do I make short notes lighter?
      - There is a delay before the note speaks
      - I huff each note
      - How do I end a note neatly?
      - How do I play accents?
      - My tongue can't keep up
      - How do I make my tonguing lighter?
      - Tongued notes sound slappy
      - How do I articulate more clearly?
      - I don't think I use my tongue at all
      - My notes don't have a clear front
      - What syllable should I use?
      - How do I get shorter staccatos?
      - My tongue gets tired in repeated notes
      - I can slur it but not tongue it
      - How do I coordinate tongue and fingers?
      - The beginnings of my notes are fuzzy
      - I stop the air between each note
      - My tonguing is too harsh
      - How do I start a note without an accent?
      - How do you tongue?
      - I've been going hoo hoo instead of using my tongue
      - My tongue is too slow for this march
      - Every note starts with a thwack
      - My articulations are sloppy
      - What part of the tongue touches the reed?
      - How do I make notes short and bouncy?
      - I can hear a th sound at the start of each note
      - Director says I'm slurring everything and need to separate
      - How to single tongue quicker?
      - My attacks are late and messy
      - I anchor my tongue behind my teeth
      - Staccato notes sound clipped and ugly
      - Do I say too or doo?
      - My tongue is heavy
      - The start of the note is mushy
      - How do I get notes to pop out crisply?
      - I end notes with my tongue and it sounds chopped
      - How do I tongue softer?
      - I get tongue tied on repeated eighth notes
      - How do I play marcato accents cleanly?
      - I stutter before the first note comes out
      - I can't tongue fast enough for the piece we're doing
      - Where exactly is my tongue supposed to hit?
      - My tonguing sounds really harsh and spitty
      - How do I get cleaner articulation?
      - Short notes sound messy and heavy
      - My notes don't start cleanly, there's air first
      - I never learned to tongue and just puff each note
      - My tongue and fingers are out of sync
      - My notes have no definition
      - The fronts of my notes are unclear and woofy
      - Everything blurs together when I tongue
      - How do I make each note distinct?
      - My tongue makes a clunk
      - How do I get a lighter, cleaner staccato?

  - id: double-tonguing
    title: double tonguing
    keywords: >-
      doubletongue, tuku, taka, ta ka, tu ku, single tongue enough, ticka, tongue triplet fast, tktk
    hints: >-
      kuh, guh, tuh, duh, tika, dugu, daga, ka, ku
    asks:
      - How do I learn double tonguing?
      - What is triple tonguing?
      - My ka syllable is weak
      - When do I need multiple tonguing?
      - My single tongue is not fast enough for this piece
      - How do I do the ticka ticka thing?
      - My double tonguing is lumpy
      - How do I tongue very fast triplets?
      - How do I double tongue?
      - My ku is way weaker than my tu
      - Is it duh guh or tuh kuh?
      - When should I switch from single to double tonguing?
      - Tips for triple tonguing
      - Can you double tongue on a reed?
      - How do people tongue insanely fast with the back of the tongue?
      - My tika tika is uneven
      - What syllables for tonguing quick triplets?
      - How do I use the k syllable?

  - id: slurs
    title: slurs and legato
    keywords: >-
      slur, legato play, legato better, legato smooth, flexibility, smooth between note, connect
      note, blip, smooth change, choppy, join note, smear between, smear stop, gap between note,
      between note smooth, slide between note, gliss smooth, smear, glitch, change note lip, flow,
      legato, note between, lip slur, connect
    hints: >-
      smooth, legato, bump, smear, seamless, fluid, bumpy, lumpy, bloop, glide, smudge, slurp,
      joined
    asks:
      - How do I slur smoothly?
      - My slurs have bumps in them
      - How do I practise lip slurs?
      - I get extra notes in between when I change
      - How do I improve flexibility?
      - My playing is choppy and I want it connected
      - I catch other notes on the way up
      - How do I move between notes without a gap?
      - Everything smears when I try to play smoothly
      - I can't slur upwards without tonguing
      - How do I change notes with only my lips?
      - How do I make a melody flow?
      - Octave slurs won't connect
      - There is a glitch between two notes
      - My slurs break in the middle
      - How do I get smoother between notes?
      - Upward slurs don't speak
      - Downward slurs are rough
      - I hear in-between notes when I slur
      - My lip slurs are slow
      - What are good flexibility exercises?
      - How do I play a legato line?
      - How do I avoid sliding sounds between notes?
      - My note changes are clunky
      - My slurs are bumpy
      - How do I go from note to note smoothly without tonguing?
      - Lip slurs are so hard
      - There's a little extra note when I slur
      - How do I play legato?
      - I get a gliss between every note when I don't tongue
      - The sound stops between slurred notes
      - How do I make it sound connected and flowing?
      - Slurring up to the next partial doesn't work
      - How do I get more flexible?
      - My playing sounds choppy in the ballad
      - There's a bloop when I change fingers
      - How do you slur?
      - What is legato tonguing?
      - Notes don't join up
      - I can slur down but not up
      - Whenever I slur there's a bump or another note sneaks in
      - How do I get my lip slurs smoother?
      - I can't play smoothly, every note has a gap
      - Slurring big intervals is rough
      - How do I make legato passages smooth?
      - My slurs sound like a siren
      - How do I slur cleanly between partials?
      - I get an unwanted glissando on every slur
      - It all sounds like one big smear
      - How do I play smoothly without sliding into every note?
      - How do I hide the slide sound in legato?

  - id: cracked-notes
    title: squeaks and cracked notes
    keywords: >-
      squeak, crack note, split note, crack keep, miss note, partial, accuracy, wrong harmonic, chip
      note, frack, croak, crack notename, crack entry, split entry, overshoot, wrong note come,
      wrong note finger right, note jump, crack highnote, wrong octave, hit right note, pitching,
      fluff, splee, aim get notename, note flip, two note at once, same fingering note, note break,
      random high, accident high, wrong pitch come, hit wrong note, land note, which note come out,
      jump octave, miss first note, find right note, find starting note, growl start note, growl
      front, croak start, right valve wrong note, jump highnote, entrance crack, overblow, high
      pitched
    hints: >-
      clam, whistle, squeak, splat, flub, kack, yelp, yodel, overshoot, undershoot, misfire,
      mispitch
    asks:
      - Why do I squeak?
      - My notes keep cracking
      - I split the first note of every entry
      - I hit the wrong partial
      - How do I improve my accuracy?
      - The wrong note comes out even with the right fingering
      - It screeches at random
      - There is a croak at the start of the note
      - I never know which note will come out when I come in
      - It makes a horrible high noise by accident
      - I keep fluffing entries
      - I aim for G and get C
      - Notes with the same fingering get mixed up
      - The note flips up an octave by itself
      - I get two notes at once
      - It sounds like a mouse
      - I keep spleeing and cracking my first note
      - The note breaks when I tongue it
      - How do I get rid of squeaks?
      - I squeak on certain notes
      - I squeak when I change notes
      - My notes split when I attack them
      - I keep landing on the note above
      - I miss the first note all the time
      - How do I stop chipping notes?
      - I press the right valves and get the wrong note
      - It jumps to a higher note without warning
      - Why do my entrances crack?
      - My accuracy is poor
      - I keep overblowing
      - How do I hit the right pitch first time?
      - It keeps making a high-pitched noise
      - It squeaks all the time
      - How do I stop the squeaking?
      - Random squawks in the middle of songs
      - I clam every entrance
      - I keep hitting the note above the one I want
      - I'm pressing the right thing but the wrong pitch comes out
      - My notes splat before they settle
      - I overshoot or undershoot the note
      - How do I stop fracking?
      - I squeaked in the concert
      - It chirps when I tongue
      - How do I tell the open notes apart?
      - I start on the wrong partial
      - The partials are so close together I miss
      - Notes break like a voice crack
      - It whistles on some notes
      - How do I be more accurate on first notes?
      - It randomly jumps up to a really high sound
      - I keep missing notes even though my fingers are right
      - I squeak like crazy and everyone looks at me
      - Why does it keep squealing when I play?
      - I crack the first note almost every time
      - I go for a G and get an E, how do I hit the right one
      - How do I stop splitting notes?
      - I get a loud squeak whenever I use my ring finger
      - I keep chipping and missing notes in rehearsal
      - Sometimes a totally different note comes out than the one I fingered
      - I play an E when it's supposed to be a C
      - I'm meant to play G but a higher note comes out
      - The A at the top of the staff cracks
      - One particular note always cracks
      - My F sharp splits every time
      - A note jumps up a fifth by itself
      - I get the wrong one of the notes that share a fingering

  - id: register-break
    title: crossing the break
    keywords: >-
      cross break, over break, across break, the break, register change, register key, change
      register, between register, throat clarion, octave key change, break clarinet, throat note, no
      finger all finger, break smooth, break cross, lownote highnote change
    hints: >-
      notename to notename, hiccup, register, crossing, bridge
    asks:
      - How do I get over the break?
      - Crossing the break is bumpy
      - There is a gap when I change register
      - Middle B won't come out after A
      - The change to the octave key is not smooth
      - Going from no fingers to all fingers is hard
      - B flat to C always has a hiccup
      - Going from C to D has a bump
      - I can't get from the throat notes to the next register
      - How do I connect the low and middle registers?
      - How do I cross the break smoothly?
      - I can't get over the break
      - The notes right after I add the register key don't come out
      - Going from open G to the note with all fingers is slow
      - There's a hole in the sound between B flat and C
      - How do I keep my right hand down when crossing?
      - Moving from throat tones to clarion is clunky
      - C sharp to D sounds like two different instruments
      - Switching registers in the middle of a scale trips me
      - My fingers don't all land together going from A to C
      - Any exercises for the break?
      - The jump from the low register into the middle one always hiccups
      - Every time I go over the break it squeaks or stops
      - B natural in the middle of the staff won't come out after the open notes
      - How do I get smoother going across the break?
      - Changing from the low register to the upper one has a delay
      - I hate going from A to B

  - id: posture
    title: posture and holding
    keywords: >-
      posture, hold instrument, how hold, strap, harness, hand position, sit stand, slouch, thumb
      rest, balance instrument, elbow, reach mouthpiece, wrist, small hand, slipping, where thumb,
      where hand, sling, hunch, knee rest, between leg, hand top, bell point, too short for, finger
      reach key, arm tired, arm droop, instrument roll, neck strap, instrument weight, instrument
      move finger, hold properly, hold correct, instrument too big, chair sit, instrument heavy, too
      heavy, instrument angle, instrument grip, holding instrument, how sit, arm worn out, arm
      holding, neckstrap, arm get tired, hand tired, thumb tired, strap tight, strap high, strap
      adjust, strap neck, slump, lean over, unbalanced, too big for me, weight thumb, tilt head,
      back stiff, finger flat key, back straight
    hints: >-
      hold, stand, weight, thumb, arm, hand, holding, sit, angle, grip, heavy, slouch, lap, chair,
      seat, strap, spike, peg, cushion, tilt, droop, balance, slip, slide off, tip over, cramped,
      upright, stretch, reach, curved, feet, spine
    asks:
      - How do I hold it properly?
      - Should I sit or stand?
      - What is good posture?
      - It is too heavy for me
      - It keeps slipping
      - Where do my hands go?
      - How high should my strap be?
      - What angle should it be at?
      - My hands are too small
      - The sling pulls my head forward
      - It wobbles about when I lift my fingers
      - My arms droop after a while
      - Should it rest on my knee?
      - My teacher says I hunch
      - Which hand goes on top?
      - Should it be at my side or between my legs?
      - My bell points at the floor
      - I am too short for it
      - My fingers don't reach the keys
      - I have to lean over to reach the mouthpiece
      - My back slumps when I play
      - How should I sit?
      - How do I stand when I play?
      - The instrument feels unbalanced
      - How do I stop it rolling?
      - What is the right hand position?
      - Where should my right thumb be?
      - My fingers are flat on the keys
      - My elbows stick out
      - How high should the music stand be?
      - It is too big for me
      - How do I take the weight off my thumb?
      - I tilt my head to play
      - How are you supposed to hold it?
      - My arms get tired from holding it up
      - Director keeps telling me to sit up
      - It's too heavy and slides off my lap
      - My neck strap feels wrong
      - My pinky can't reach
      - I have tiny hands and can't cover the holes
      - Do I hold it to the side or in the middle?
      - It feels like I'm going to drop it
      - Should I use a harness?
      - How far from my body should it be?
      - My right thumb can't hold the weight
      - I have to crane my neck to get to the mouthpiece
      - Is it better to practice standing up?
      - How should my left hand grip it?
      - My fingers are straight instead of curved
      - Do I need a stand or cushion to raise it?
      - My horn angle is too low
      - Where do my feet go?
      - Can I cross my legs or lean back in the chair?
      - It wobbles in my hands on open notes
      - I'm left handed, do I hold it differently
      - How do I balance it?
      - What's the correct way to sit when playing?
      - The instrument is so heavy that I slouch
      - How tight should the neck strap be?
      - It keeps sliding out of my hands
      - How do I hold it so it doesn't move around?
      - My hands can't stretch to reach the keys
      - Where should my thumbs be?
      - My arms start to sag halfway through a song
      - The mouthpiece is too high for me to reach when I sit
      - Should the bell rest on my leg or be off it?
      - Does it go on my lap or on the chair?
      - My hand has to twist to reach the bottom keys
      - My little finger can't stretch far enough
      - It tips and rotates while I play
      - I have to hunch down to it

  - id: half-hole
    title: the half-hole
    keywords: >-
      halfhole, top hole uncover, roll index finger
    asks:
      - How do I half-hole?
      - Which notes need the half hole?
      - How far should my first finger roll?
      - How much of the top hole do I uncover?
      - Do I slide or roll my index finger?
      - My half-hole notes growl
      - How do you do the half hole thing?
      - My half hole notes crack
      - How open should the first hole be?
      - Do I lift or roll my first finger for D?
      - I forget to half hole
      - When do I half hole and when do I use the octave key?
      - The notes where you cover only part of the hole sound bad
      - Sliding my pointer finger down is clumsy

  - id: flicking
    title: flicking
    keywords: >-
      flick, venting, speaker key, tap thumb, tap key
    asks:
      - How do I flick?
      - Which keys do I flick?
      - Should I vent or flick?
      - What is the thumb tap for on A, B and C?
      - My teacher says to flick but it is awkward
      - Which thumb key do I tap for A?
      - Why does my teacher tap a key at the start of B and C?
      - When do I use the flick keys?
      - What is flicking?
      - Do I really have to flick?
      - How do I use the speaker keys?
      - Should I hold the flick key down or only touch it?
      - My left thumb can't get to the flick keys in time
      - What's the quick thumb touch that stops the middle A from growling?
      - How do I practice flicking?

  - id: crook
    title: the crook
    keywords: >-
      crook
    asks:
      - What do the crook numbers mean?
      - Should I get a new bocal?
      - How do I clean the crook?
      - My crook is bent
      - What is the curly metal tube called?
      - The pinhole in my bocal is blocked
      - Would a longer crook bring my pitch down?
      - Which bocal should I use?
      - What does the number on my bocal mean?
      - Does a better bocal make a difference?
      - How do I wash out the bocal?
      - I bent the metal tube the reed goes on
      - The bocal cork is loose
      - How do I put the bocal in without bending it?
      - What is the S shaped pipe?

  - id: hand-position
    title: the hand in the bell
    keywords: >-
      hand bell, fist bell, hand inside, hand far, hand deep, right hand position, hand pitch, hand
      out bell
    hints: >-
      right hand
    asks:
      - Why do I put my hand in the bell?
      - How far in should my hand go?
      - What shape should my right hand be?
      - What do I do with the hand that is not on the valves?
      - My teacher says my hand covers the bell too much
      - Should my hand be cupped or flat in the bell?
      - How deep should my hand be?
      - What is the correct right hand position?
      - My hand keeps slipping out of the bell
      - Does my hand affect the pitch?
      - Where exactly does my hand sit inside?
      - Where does my hand go in the bell?
      - What is my right hand supposed to do?
      - Is my hand too far in?
      - Director says my hand is blocking the bell
      - How do I cup my hand?
      - Why do horn players stick a hand in there?
      - Do I hold the bell up with my right hand?
      - Which side of the bell does my hand touch?
      - Should my fingers be together inside the bell?

  - id: hand-stopping
    title: stopped notes
    keywords: >-
      stopped horn, hand stopping, stopped note, plus sign, gestopft, bouche, hand stop, play
      stopped, cross above note, stopping mute, stopped sound, cross over note, close bell
    asks:
      - How do I play stopped?
      - What does a plus over a note mean?
      - My stopped notes are out of tune
      - There are little crosses over my notes
      - How do I get that buzzy stopped sound?
      - Do I transpose when I close the bell?
      - How do I do stopped horn?
      - What does the + above the note mean?
      - What fingering do I use for stopped notes?
      - My hand is too small to seal the bell
      - The part says gestopft
      - How do I get that nasal metallic stopped sound?
      - What's the difference between stopped and muted?
      - There's a plus and then an o over the notes

  - id: fingerings
    title: fingerings and positions
    keywords: >-
      fingering, finger chart, alternate position, slide position, forked, bis, which valve, which
      key press, which finger, which button, position seventh, position sixth, position fifth,
      position third, position fourth, position remember, position learn, whisper key, pinky, little
      finger, side key, thumb notename key, which octave key, where position, thumb key, left
      notename, valve combination, octave key when, slide wrong place, slide where, mix up finger,
      all position, seven position, reach position, alternative finger, know position, right
      position, where fifth, where sixth, where seventh, where fourth
    hints: >-
      position, finger, button, combination, alternate, chart, pinky, positions
    asks:
      - How do I remember the fingerings?
      - When should I use alternate fingerings?
      - Where are the slide positions?
      - Which little finger should I use?
      - Which valves do I press?
      - Which B flat fingering is best?
      - I can't reach the far positions
      - There are so many thumb keys, how do I learn them?
      - I mix up my fingerings
      - Is there an easier fingering for this run?
      - I keep putting the slide in the wrong place
      - When do I use the left F?
      - What are the side keys for?
      - Is there a pattern to the valve combinations?
      - When is the octave key needed?
      - How do I learn all the fingerings?
      - Is there a trick fingering for this?
      - I keep using the wrong fingering
      - How do I find the positions accurately?
      - When do I use side B flat or bis?
      - Where can I get a fingering chart?
      - My positions are never quite right
      - I can't remember which keys to press
      - I keep blanking on fingerings
      - How do I memorize slide positions?
      - My arm is too short for sixth and seventh
      - How far out is fourth position?
      - I overshoot third position
      - What are alternate fingerings for?
      - Left or right pinky, which one do I use
      - I write the valve numbers over all my notes
      - When do I use forked F?
      - Thumb B flat or one and one
      - I mix up second and first valve
      - Is there a chart of all the notes and buttons?
      - What do all these extra keys do?
      - How do I know my slide is in the right spot?
      - Which buttons do what?
      - When do I use the whisper key?
      - I keep forgetting my fingerings, how do I learn them
      - I can never find the right slide positions
      - Is there an alternate fingering that makes this easier?
      - How do I get my positions more accurate?
      - Which pinky key am I meant to use?
      - I get confused about which valves to push
      - What's the best way to memorize the fingering chart?
      - My arm isn't long enough to reach the end of the slide
      - What is the pad on the crook for?
      - How do I get to seventh position with short arms?
      - What's that key for that I never use?

  - id: warm-up
    title: warming up
    keywords: >-
      warmup, warm down, cool down, start session, before play first, begin practise, get going,
      wake up lip, before band start, before rehearsal do, limber, first thing play
    hints: >-
      loosen, prep, routine start, cold start
    asks:
      - How should I warm up?
      - Give me a warm-up routine
      - Do I need to warm up?
      - How long should a warm-up be?
      - What do I play first each day?
      - How do I warm down?
      - It takes me ages to get going
      - What should I do in the five minutes before band starts?
      - How do I wake up my lips in the morning?
      - Can I skip the warm-up?
      - What is a good way to begin a session?
      - What should be in my warm-up?
      - What is a quick warm-up before rehearsal?
      - Why do I need to warm up?
      - What are good warm-up exercises?
      - What's a good warm up?
      - How do I warm up fast before class?
      - Is warming up actually necessary?
      - What should I start my practice with?
      - I sound bad for the first ten minutes
      - Give me a morning routine to loosen up
      - How long do I warm up for?
      - What do I do to get ready before rehearsal starts?
      - Should I cool down afterwards?
      - Best warmups for a beginner
      - What should I play right when I take it out of the case?
      - How do I wake my chops up?
      - What's a good ten minute warm up?
      - How should I warm up before band?
      - Do I have to warm up every time?
      - What do I play at the beginning of practice?
      - My lips are stiff when I first start, how do I get them ready
      - Can you give me some warm up exercises?

  - id: vibrato
    title: vibrato
    keywords: >-
      vibrato, vib, wavy sound singer, wobble purpose, shimmer, like singer note, singing wobble,
      wobble singer, add wobble, want wobble, wobble soloist
    hints: >-
      wave, wavy, wiggle, pulse, shimmer, undulate, oscillate, opera, singer, vibrate
    asks:
      - How do I learn vibrato?
      - When should I use vibrato?
      - My vibrato is too fast
      - How do players make that wavy sound on long notes?
      - How do I make long notes shimmer like a singer?
      - Jaw or diaphragm for vibrato?
      - I sound like a goat when I add vibrato
      - My teacher wants some vib on the long notes
      - How do I add vibrato?
      - How fast should vibrato be?
      - My vibrato is uneven
      - Where does vibrato come from?
      - How do you do vibrato?
      - How do I make the note pulse like a singer?
      - My vibrato sounds like a sheep
      - When am I ready to learn vibrato?
      - Is vibrato from the throat or the stomach?
      - How do I get that pretty wiggle on held notes?
      - Should I use vibrato in band?
      - How do I slow down my vibrato?
      - Soloists have a wavy sound, how do they do that
      - Exercises to make vibrato even
      - How do I make my sound vibrate on purpose?
      - How do I start learning vibrato?
      - I want that wavy sound that professionals have on long notes
      - My vibrato is way too fast and nervous sounding
      - Do I use my jaw or my air for vibrato?
      - Director wants vibrato in my solo and I've never done it

  - id: trills
    title: trills and ornaments
    keywords: >-
      trill, ornament, grace note, mordent, appoggiatura, acciaccatura, tr, squiggly, tiny note,
      little note before, wavy line
    hints: >-
      squiggle, zigzag, flourish, twiddle, embellishment, decoration, gruppetto, tremolo
    asks:
      - How do I trill faster?
      - How do I play grace notes?
      - What does tr mean?
      - How do I do a lip trill?
      - There is a squiggly line over a note
      - What are the tiny notes before the main note?
      - My trills are uneven
      - How do I play a turn?
      - How do I trill?
      - Which note do I trill to?
      - My trills are slow and lumpy
      - What are trill keys for?
      - What's the small note with a slash through it?
      - How fast are grace notes?
      - How do I play a mordent?
      - What is the sideways S above the note?
      - How do I go back and forth between two notes really fast?
      - How do I do a shake?
      - How to play baroque ornaments?
      - How do I play the trill in my solo?
      - What do I do when it says tr?
      - How do I play those tiny little notes before the big note?
      - Can't trill fast enough
      - What's a turn and how do I play it?

  - id: effects
    title: special effects
    keywords: >-
      growl, flutter, glissando, gliss, bend note, scoop, multiphonic, subtone, extended technique,
      slap tongue, beatbox, flutter tongue, pitch bend, rhapsody blue, raspy rock, roll r, dirty
      sound, slide up note, flz, doit, sound raspy how, gritty sound, bend, subtone airy
    hints: >-
      growl, rip, whinny, smear, shake, fall, trick, altered, dirty
    asks:
      - How do I flutter tongue?
      - How do I get that raspy growl?
      - How do I do a glissando?
      - How can I bend notes?
      - How do I get that dirty rock sound?
      - How do I slide up to a note?
      - I can't roll my Rs and the part says flz
      - How do I do falls and doits?
      - Can I play two notes at once on purpose?
      - How do I growl?
      - How do you flutter tongue if you can't roll your r?
      - How do I do a fall off the end of a note?
      - How do I scoop into notes?
      - How do I do the slide at the start of Rhapsody in Blue?
      - How do I make a horse whinny?
      - How do I hum and play at the same time?
      - How do I do slap tongue?
      - Any cool tricks or weird sounds I can learn?
      - How do I rip up to a note?
      - How do I get a gritty rock and roll sound?
      - How to make a race car noise?
      - How do pitch bends work?
      - How do I make that growling sound in rock songs?
      - How do you do a gliss?
      - My part says flutter tongue
      - How do I bend a note like jazz players?
      - What are multiphonics?
      - How do I play subtone?
      - How do I get that breathy whispery jazz sound on purpose?
      - How do I do a big smear on purpose?

  - id: long-tones
    title: long tones
    keywords: >-
      longtone, longtone why, longtone point, longtone boring, longtone how, holding note exercise,
      longtone exercise, longtone many, longtone help, longtone practise
    asks:
      - How do I practise long tones?
      - Why are long tones good for me?
      - How long should I hold each note?
      - What should I listen for in long notes?
      - Does just holding notes do anything?
      - How many long tones should I do?
      - Give me a long tone exercise
      - How do I make long tones more interesting?
      - What is the right way to do long tones?
      - What do long tones improve?
      - Which notes should I use for long tones?
      - Why does my director make us do long tones?
      - Long tones are so boring do they even work
      - How do I do long tones right?
      - How many counts should I hold long tones?
      - What am I supposed to think about while holding notes?
      - Do I need to do long tones every day?
      - What's a good sustained note exercise?
      - How many minutes of long tones?
      - What's the benefit of playing slow held notes?
      - Should long tones be loud or soft?
      - Are long tones really that important?
      - How should I be practicing long tones?
      - What do I get out of holding long notes?
      - What's a good long tone routine?
      - Teacher gave me long tones and I don't see why

  - id: pitch-drift
    title: notes that sag
    keywords: >-
      sag, drift, flat end, sharp end, pitch drop, fade end, die end, longtone flat, longtone sharp,
      drop end, pitch fall, note fade, dip end, trail off, longtone drop, flat hold note, peter out,
      flat longer hold, end up flat, slope, go sour, pitch level, sustain improve, sustain better,
      flat toward end, pitch change hold, pitch end note, longtone pitch, longtone sag, longtone
      fade, goes flat hold, sustain low
    hints: >-
      droop, sink, slump, sag, creep, deflate, wilt, tail off
    asks:
      - My pitch drops at the end of notes
      - Long notes sag
      - The note dies away before I finish
      - Why do I drift flat when I hold a note?
      - My pitch creeps up while I hold it
      - I start in tune and end up flat
      - The line on the chart slopes down
      - The note goes sour as my air runs out
      - I can't keep the pitch level to the end
      - My sustain keeps falling away
      - I go flat at the end of long notes
      - The note starts fine then sinks
      - My pitch slides down when I'm running low on air
      - Held notes slowly go sharp
      - The tuner starts green then drops
      - Why do my long tones go flat?
      - The ends of my notes fall off
      - I lose the pitch on fermatas
      - My note sags during a diminuendo
      - The longer I hold it the lower it gets
      - Pitch dips right before I release
      - Notes don't stay in tune while I sustain them
      - When I hold a long note it goes flat at the end?
      - My notes droop as I run out of air
      - The pitch creeps sharp the longer I hold
      - Why does the end of every note sink?
      - I can't keep it in tune all the way through a held note

  - id: wobble
    title: a wobbly note
    keywords: >-
      wobble, note steady, tone steady, sound shaky, note shaky, tone shaky, quiver, waver,
      unsteady, sound shake, note shake, stability, longtone shaky, longtone steady, unstable,
      steadier, tremor, straight note, pitch up and down, unwanted vibrato, vibrato dont want,
      needle jump, hold steady, longtone wobble, longtone shake, pitch steady, keep note still,
      sound steady, jittery
    hints: >-
      steady, shaky, quaver sound, jiggle, wiggle, flutter, shiver, vibrate, fluctuate, bounce
    asks:
      - My notes wobble
      - How do I hold a note steady?
      - My sound shakes when I don't want it to
      - My tone quivers on long notes
      - My sound has a tremor
      - I can't hold a straight note
      - The pitch goes up and down when I hold it
      - I have vibrato that I don't want
      - The tuner needle jumps about on one note
      - My sound is shaky
      - I can't keep a note steady
      - My long notes wiggle even though I'm not trying vibrato
      - There's a shake in my tone
      - My notes waver
      - How do I get a steadier tone?
      - My sound flutters on whole notes
      - My lip trembles and you can hear it
      - How do I hold a note without it bouncing around?
      - The note is wavy and uneven when I sustain it
      - My tone is unstable
      - How do I keep the sound straight and even?
      - My sound shakes on long notes and I can't stop it
      - Why is my tone so wobbly?
      - I can't hold a steady pitch, it keeps wavering
      - My notes tremble when I play soft
      - How do I make my held notes stable?

  - id: breathing
    title: breathing
    keywords: >-
      breathe how, breath support, diaphragm, air support, breath deep, breath big, breathing
      exercise, lung, belly, breathe properly, breathe nose, more air, inhale, breath noisy, breath
      control, shoulder breathe, fast air, breath quick, breathe correct, support mean, breathe
      stomach, shallow, more puff, chest rise, snatch breath, warm air, breathe in noise, breathe
      better, breathe technique, breathing tip, air stream, airstream, air speed, lung capacity,
      take breath, breathe right, breathe improve, air flow, breathe mouth, full breath, support
      sound, breathe wrong, hard blow should, air weak, air steady
    hints: >-
      breath, breathe, air, support, abs, core, ribs, tummy, gut, exhale, wind, cardio, airflow
    asks:
      - How should I breathe?
      - What is breath support?
      - How do I use my diaphragm?
      - Are there breathing exercises?
      - Should I breathe through my nose or mouth?
      - How do I increase my lung capacity?
      - My teacher says to use more air
      - What does support from the stomach mean?
      - I make a loud noise when I breathe in
      - My breaths are shallow
      - How do I get more puff?
      - Should my chest rise?
      - How do I snatch a breath quickly?
      - What does warm air mean?
      - Am I breathing wrong?
      - How do I take a deeper breath?
      - How do I get more air through the instrument?
      - What is diaphragm breathing?
      - How do I improve my air support?
      - I lift my shoulders when I inhale
      - How do I breathe quickly between phrases?
      - How do I get better breath control?
      - How hard should I blow?
      - My air is weak
      - How do I keep my air steady?
      - Does running or swimming help my lungs?
      - How do I breathe from my diaphragm?
      - Director always says more air, how
      - What does support even mean?
      - Am I supposed to breathe with my belly?
      - My shoulders go up when I take a breath
      - How do I take bigger breaths?
      - Breathing exercises I can do at home
      - My breaths are really loud
      - How do I get stronger lungs?
      - Do I breathe in through my nose?
      - What is fast air versus slow air?
      - How do I take a quick sip of air?
      - How do I fill up all the way?
      - I don't think I'm breathing right
      - What do my abs do when I blow?
      - How do I put more air through the horn?
      - Would cardio help my wind?
      - Are breathing gadgets any use?
      - What's the right way to breathe for a wind instrument?
      - My teacher keeps saying support but never explains it
      - How do I get more air in?
      - I think I'm breathing from my chest and not my stomach
      - What exercises help with breathing?
      - How can I improve my breath control?
      - How do I make my air stronger and faster?

  - id: breath-length
    title: running out of air
    keywords: >-
      outofbreath, long phrase, where breathe, one breath, hold note longer, breath last, air last,
      end phrase air, stale air, enough air, enough breath, when breathe, end phrase make, breathe
      every, breathe often, through phrase, gasp, end of the line, tank, puffed after, hold note
      second, full of air, hold note long, air run, breath run, hold breath longer, many breath,
      breathe middle, breath mark, air too fast use, much air use, whole phrase, finish phrase,
      longtone longer, breathe too much, air waste, longer without breathe, without breathing long,
      breath further, breath long melody, too much air, air longer, breath longer, breath last
      longer, save air, breathe wrong place, full length
    hints: >-
      phrase, pant, gasp, puffed, suffocate, lungful, stagger, empty, breath
    asks:
      - I run out of air
      - How do I get through long phrases?
      - Where should I breathe?
      - I can't hold a note for long
      - I need to breathe every bar
      - How do I make my breath last?
      - I am gasping by the third line
      - I can't make it to the end of the line
      - I only last four beats
      - My tank is empty halfway through
      - I am puffed after a few bars
      - I feel full of air but need to breathe
      - How do I hold a note for twenty seconds?
      - I never have enough air for the phrase
      - I get out of breath so quickly
      - How do I play four bars in one breath?
      - I have to breathe in the wrong places
      - Where do I put breath marks?
      - My air is gone after a few seconds
      - How do I save air?
      - I can't hold the last note for its full length
      - How do I sustain notes for longer?
      - I have no breath left at the end of the piece
      - I use up my air too fast
      - I run out of breath so fast
      - I can't hold a whole note for the full count
      - I can only play a few notes before I need air
      - How do I make it to the breath mark?
      - I'm out of air before the phrase ends
      - Where am I allowed to breathe in a song?
      - How can I hold a note for longer?
      - I keep having to breathe in the middle of slurs
      - There's nowhere to breathe in this piece
      - Everyone else can hold the note longer than me
      - How do I not waste air?
      - I get winded after one line
      - I can only hold a note for five seconds
      - I have leftover air and feel like I'm suffocating on long phrases
      - It takes so much air
      - How do I play eight measures without breathing?
      - I'm panting by the end of the song
      - How do I stagger breathe?
      - I always run out of air before the end of the phrase
      - How can I play longer on one breath?
      - I have to take breaths all the time and it chops up the music
      - I get out of breath really easily when I play
      - Can't hold the last note long enough
      - Where do I take breaths in a long passage?
      - My air doesn't last

  - id: circular-breathing
    title: circular breathing
    keywords: >-
      circular, circular breathe, breathe while playing same time, without stopping breathe, kenny
    asks:
      - How do I circular breathe?
      - How do players breathe in while still playing?
      - How does Kenny G hold a note for ever?
      - Can I learn to play without stopping for air?
      - Is circular breathing hard to learn?
      - How do you breathe in and play at the same time?
      - How do people play nonstop without taking a breath?
      - Teach me to circular breathe
      - How do I sniff in while pushing air out with my cheeks?

  - id: puffed-cheeks
    title: puffed cheeks
    keywords: >-
      cheek, puff cheek, air pocket
    hints: >-
      balloon, chipmunk, blowfish, pufferfish, bulge, inflate, frog
    asks:
      - My cheeks puff out
      - How do I stop my cheeks filling with air?
      - I look like a hamster when I play
      - My face blows up like a balloon
      - I get air pockets in my cheeks
      - Dizzy Gillespie puffed his cheeks, can I?
      - Is it bad that my cheeks puff?
      - I look like a chipmunk when I play
      - How do I keep my cheeks in?
      - Air gets trapped under my upper lip
      - Director says stop puffing
      - My cheeks inflate on loud notes
      - I look like a pufferfish
      - One cheek bulges out

  - id: tension
    title: tension
    keywords: >-
      tense, tension, throat tight, throat close, relax, shoulder tight, stiff finger, throat noise,
      throat open, clench, squeeze hard, death grip, shoulder up, neck tight, knuckle, stiffen, jaw
      tight, jaw clamp, throat choked, hum accident, grip hard, hard work, tense up, uptight, loosen
      up, grunt throat, grunt noise
    hints: >-
      throat, tight, shoulder, stiff, rigid, strain, force, clench, tighten, constricted, locked up
    asks:
      - I get really tense when I play
      - My throat closes up
      - How do I relax?
      - I make a grunting noise in my throat
      - My shoulders creep up
      - I grip so hard that my knuckles go white
      - My whole body stiffens in hard passages
      - I hum by accident when I play
      - My jaw is clamped
      - It feels like such hard work to play
      - My throat feels choked
      - I tense up when I play
      - How do I keep my throat open?
      - I squeeze the keys way too hard
      - My neck and shoulders get tight
      - I make a weird vocal noise while playing
      - I feel like I'm forcing everything
      - How do I loosen up?
      - I'm stiff as a board when I play
      - My throat tightens on hard parts
      - Teacher says I'm too tight and need to relax
      - My hands clench up
      - I strain so much my face goes red
      - I notice my whole body gets tight in the hard parts
      - My throat feels closed when I play
      - How do I stay relaxed while playing?
      - I have a death grip on it
      - I hunch my shoulders and tense up without noticing

  - id: endurance
    title: endurance
    keywords: >-
      endurance, tired, lip give out, mouth give out, lip dead, lip die, last longer, last rehearsal
      whole, air leak corner, air leak side, lip strength, lip strong, embouchure strong, lip shot,
      lip gone, lip jelly, cant play long, last whole, lip wear out, embouchure collapse, embouchure
      tired, embouchure give out, play longer, lip blown, nothing left, mush, lip fade, end
      rehearsal lip, lose highnote end, survive gig, worn out, hold seal, lip weak, lip last, lip
      quit, lip stop working, lip fail, after duration cant, after duration lip, after duration
      mouth, face give out, muscle build, mouth muscle, lip tired, mouth tired, lip recover, lip
      give up, lip fried, air escape corner, cant play more duration, only play duration, only last
      duration, fade duration, cant play longer duration, tired duration, give out duration, lip
      worn out, corner collapse, get through concert, get through rehearsal, lip done, recover
      rehearsal, control mouth lose
    hints: >-
      toast, fried, shot, spent, wiped, jello, rubber, exhausted, weaken, tire
    asks:
      - My lips get tired quickly
      - How do I build stamina?
      - I can't last a whole rehearsal
      - My face gives out near the end
      - Air escapes from my corners after a while
      - How do I make my embouchure stronger?
      - By the second half I have nothing left
      - My lips turn to mush
      - I fade after twenty minutes
      - I lose my high notes by the end of rehearsal
      - How do I survive a three-hour gig?
      - My mouth can't hold the seal for long
      - My face is worn out after one page
      - My lips are worn out after a few songs
      - My bottom lip gives up quickly
      - I am fine for ten minutes and then it falls apart
      - How do I play for longer without tiring?
      - My mouth muscles are weak
      - I can't get through the whole concert
      - My lips are done after the warm-up
      - My chops are shot
      - My lips stop buzzing when I am tired
      - My corners collapse
      - How do I recover after a heavy rehearsal?
      - My face gets so tired
      - I lose control of my mouth late in practice
      - Air hisses out the side of my mouth when I tire
      - How can I strengthen my lips?
      - I can't make it through a full rehearsal
      - How do I build up my chops?
      - My mouth dies after a couple songs
      - By the end of practice I can't play anything
      - My face muscles give up
      - My lips feel like jello after a while
      - How do I last longer?
      - I'm blown out by the third quarter of the game
      - Air starts leaking from my mouth when I get tired
      - I can only play for fifteen minutes before my lip quits
      - How do I get more stamina?
      - My embouchure falls apart toward the end
      - Lips are toast after pep band
      - I start strong and then fade
      - How much should I rest between playing to save my lip?
      - My cheeks and mouth get worn out
      - Air comes out my nose when I'm tired
      - My lips are dead after half an hour
      - How do I play longer without getting tired?
      - I can't get to the end of the concert without my lip giving out
      - My mouth gets tired really quick and I start leaking air
      - How do I build endurance after a long break?
      - My chops don't last through rehearsal
      - After a few songs my face is done
      - I can only get through half the program
      - My lips are useless the day after a long gig
      - Air sneaks out the corners of my mouth
      - My face is exhausted by the end of class

  - id: braces
    title: braces
    keywords: >-
      braces, orthodontist, retainer, invisalign, aligner, bracket, brace, braces sound, braces
      highnote, braces tone, train track, wire teeth, wax, expander
    hints: >-
      orthodontics, ortho, rubber band, elastics, headgear, metal mouth
    asks:
      - Can I play with braces?
      - I am getting braces soon
      - My braces just came off
      - Should I wear my retainer when I play?
      - I have train tracks on my teeth now
      - The wires on my teeth get in the way
      - Does wax help?
      - I had my braces tightened
      - How do I adjust to braces?
      - My range dropped after getting braces
      - Do lip guards help with braces?
      - How long until I sound normal with braces?
      - I just got braces and can't play anymore
      - Getting braces next month will it ruin my playing
      - Got my braces off and everything feels weird
      - Can I play with Invisalign in?
      - Should I use wax on my brackets?
      - Do I take my rubber bands out to play?
      - I have a palate expander
      - Lost my high notes since the braces
      - My ortho put on spacers and brackets
      - Braces make my tone airy
      - I'm getting braces on Tuesday, what should I expect
      - Ever since I got braces my sound is bad
      - How do I play high with braces?
      - My braces came off and now I can't play
      - Is there something to put over my braces?

  - id: dynamics
    title: loud and soft playing
    keywords: >-
      louder, softer play, dynamics, crescendo, diminuendo, pianissimo, fortissimo, forte, project,
      volume, play soft, play quiet, play loud, too quiet, too loud, loud enough, mf, pp, ff, mp,
      cant hear me band, soft note, quiet note, mezzo, blast, quieter, splatty, taper, drown, one
      volume, powerful, hairpin, decrescendo, loud without, soft without, play piano soft, very
      soft, very quiet, very loud, cant be heard, bigger volume, carry hall, cut through, softly,
      quietly, loudly, heard over, dynamics range, fade out
    hints: >-
      loud, quiet, soft, whisper, blast, blaring, overpower, timid, wimpy, swell, contrast, decibel
    asks:
      - How do I play louder?
      - I can't play softly without the note cutting out
      - What do p and f mean?
      - How do I project?
      - How do I do a smooth crescendo?
      - Nobody can hear me
      - I am told that I am too loud
      - It gets splatty when I play loudly
      - How do I taper the end of a note?
      - The band drowns me out
      - Everything I play is one volume
      - The note stops when I try to play piano
      - How do I get a more powerful sound?
      - How do I come in very softly?
      - What is a hairpin?
      - How can I be heard over the band?
      - I can't play loudly without it sounding harsh
      - How do I play really softly?
      - My soft notes don't speak
      - How do I get a bigger dynamic range?
      - I am too quiet
      - How do I fade out on a note?
      - How do I control my volume?
      - My sound spreads at fortissimo
      - I need more power
      - How do I play quieter without the note dying?
      - Director says I'm too loud
      - I can't be heard at all
      - How do I get louder without sounding bad?
      - I only have one volume
      - How do I do a decrescendo?
      - What's the difference between mp and mf?
      - How do I play pianissimo?
      - My sound breaks up when I play forte
      - They keep telling me to play out
      - How do I project to the back of the hall?
      - Soft entrances don't speak
      - How do I get more contrast between loud and soft?
      - I get the hand from the conductor for blasting
      - My crescendos are lumpy
      - How to get a bigger louder sound?
      - When I try to be quiet only air comes out?
      - How do I play soft without losing the sound?
      - I need to be louder, nobody can hear my solo
      - My director wants more dynamics
      - When I play loud it sounds ugly?
      - I can't get quiet enough for the pp parts
      - How do I crescendo without going out of control?
      - I'm always told to play softer
      - How do I make my sound carry?
      - How do I fill a big hall?
      - My sound gets lost in the room
      - I get edgy and blatty when it's loud
      - How do I sneak in softly?

  - id: phrasing
    title: playing musically
    keywords: >-
      phrasing, musical, expression, expressive, emotion, robot, mechanical, with feeling, shape
      phrase, more feeling, musicality, lifeless, interpretation, shape melody, sound boring,
      playing boring, tune sing, computer sound, like music, right note dull, musically, soul,
      emotional, expressively, character, phrase melody, no shape, how phrase
    hints: >-
      feeling, story, style, bland, wooden, monotone, passion, lyrical, direction
    asks:
      - How do I play more musically?
      - My playing sounds robotic
      - How do I shape a phrase?
      - How do I put feeling into it?
      - I play the right notes but it is dull
      - My teacher says to tell a story
      - How do I make a slow tune sing?
      - I sound like a computer
      - How do I make it sound like music?
      - How do I play with more expression?
      - How do I make it less boring to listen to?
      - How do I phrase a slow melody?
      - My playing has no shape
      - How do I play with more emotion?
      - Judge said I need to be more musical
      - It sounds like just notes and not music
      - How do I shape the line?
      - My playing is flat and boring with no expression
      - How do I make a ballad sound moving?
      - How do I put my own style into a piece?
      - I sound stiff and mechanical
      - What does it mean to give a phrase direction?
      - How do I make people feel something?
      - How do I interpret a slow piece?
      - How do I make my solo sound more expressive?
      - My teacher says there's no feeling in my playing
      - I get all the notes but it sounds boring
      - How do I play musically and not like a machine?
      - How do I know where the phrase is going?

  - id: fast-passages
    title: fast passages
    keywords: >-
      fast passage, fast run, finger fast, finger slow, play fast, up to speed, up to tempo, finger
      speed, finger uneven, dexterity, fast part, finger tangled, fast note, finger keep up,
      sixteenth run, finger coordination, finger fly, finger clumsy, fast bit, finger technique,
      fast section, finger trip, agility, build speed, full speed, finger lag, bpm, finger lift,
      tricky lick, sixteenth mess, sixteenth fast, fast piece, fast song, run clean, run sloppy,
      finger sloppy, finger stumble, finger mess, too fast for me, finger even, finger move, speed
      improve, get fast, finger exercise, technical passage, tricky passage, hard passage, keep up
      fast, sixteenth keep up, under my finger, run finger, hard run, tricky run, difficult run, a
      run, marked tempo, improve technique, fast music
    hints: >-
      fast, speed, finger, run, technique, fumble, flurry, blur, scramble, nimble, agile, tangle,
      knot, lick, shred, noodly
    asks:
      - How do I play faster?
      - My fingers are too slow
      - I can't get this run up to tempo
      - My fingers are uneven in quick passages
      - I trip over the fast bits
      - The semiquavers turn into a mess
      - I can play it slowly but not at full speed
      - My ring finger lags
      - How do I get it to 140 BPM?
      - My fingers lift too high
      - My hands won't move together
      - How do I clean up a tricky lick?
      - How do I learn a fast run?
      - My fingers get tangled up
      - I can't play it at the marked tempo
      - How do I make quick notes even?
      - How do I increase finger speed?
      - Fast music is a blur
      - I fall apart when it speeds up
      - How do I improve my technique?
      - My fingers are sluggish
      - Sixteenth notes are too quick for me
      - My fingers can't keep up
      - How do I get this fast part down?
      - I fake the runs
      - I can play it slow but not fast
      - How do I speed up a hard lick?
      - Sixteenth notes are killing my solo
      - My fingers fumble on quick notes
      - The piece is at 160 and I can only do 120
      - My runs are sloppy and uneven
      - My fingers fly off the keys
      - How do I work something up to tempo?
      - My slide arm can't move fast enough
      - The band takes it too fast for me
      - My ring finger and pinky are clumsy
      - Exercises for finger dexterity
      - I stumble on the technical section
      - My fingers feel slow and stiff at my age
      - There's a really fast run in our piece and I can't get it
      - How do I make my fingers move faster?
      - I can't keep up when the band plays it at full tempo
      - My fingers get mixed up in fast parts
      - How do I practice sixteenth note passages?
      - Fast notes come out uneven and mushy
      - There's a page of 32nd notes and I can't play them
      - I just wiggle my fingers in the runs and hope
      - How do I move my slide quicker in fast music?
      - Too many notes too quickly
      - How do I get scales and runs up to speed?
