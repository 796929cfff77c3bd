topics:
  - id: assembly
    title: putting it together
    keywords: >-
      assemble, put together, take apart, cork grease, line up, put reed on, reed on mouthpiece, set
      up instrument, pack away, fit together, headjoint align, headjoint stuck, put ligature, come
      apart, which bit go, separate joint, mouthpiece cork, ligature way round, ligature go,
      footjoint, bridge key, reed position, reed line, reed place, part stuck together, barrel
      stuck, neck stuck, bell stuck, tenon, set up reed, piece stuck together, disassemble, joint
      tight, joint stuck, joint loose, joint stiff, joint twist, joint hard, twist on, grease joint
    hints: >-
      cork, together, ligature, joint, twist, attach, connect, align, section, socket, barrel,
      wiggle apart
    asks:
      - How do I put it together?
      - How should the parts line up?
      - The joints are too stiff
      - How often do I use cork grease?
      - How do I put the reed on?
      - I can't get it apart
      - How do I pack it away?
      - Which bit goes where?
      - I just opened the case, how does it fit together?
      - The pieces won't separate
      - How far onto the cork does the mouthpiece go?
      - Which way round does the ligature go?
      - Where should the tip of the reed sit?
      - The footjoint is loose
      - How do I line up the bridge key?
      - How do I put this thing together?
      - The joints won't go in all the way
      - It's really hard to push the pieces together
      - I can't take it apart
      - How do I put the reed and ligature on?
      - How much cork grease do I use?
      - Which way does the mouthpiece face?
      - How do I line up the head joint?
      - Two sections are stuck together
      - What order do the parts go in?
      - How do I put it back in the case?
      - The barrel won't come off
      - How high should the reed sit on the mouthpiece?
      - The mouthpiece won't slide onto the neck
      - Where do I grab it so I don't bend keys when assembling?
      - How do I attach the slide to the bell?
      - Do the screws go in front or back?
      - What's the right way to assemble it?
      - The corks are so tight I can't get the joints on
      - The joints are stuck and won't come apart
      - How do I get the reed on straight?
      - How should the keys line up when I put it together?

  - id: cleaning
    title: cleaning and care
    keywords: >-
      clean instrument, cleaning, swab, wash, bath, polish, tarnish, smell, maintenance, look after,
      take care, clean mouthpiece, clean inside, how clean, often clean, gunk, sanitise, disinfect,
      soap, dishwasher, serviced, mould inside, dry out inside, stink, clean out, slime, crust,
      shiny, snake, germ, boil mouthpiece, cloth stuck, swab stuck, gone black, turn black, turn
      green, service, pull through, pullthrough, gross inside, rinse, rust, instrument care,
      maintain, fingerprint, after playing do, mouthpiece green, grime, pad saver, clean it, dirty
      instrument, dirty inside, clean my, cleaning kit, brasso, good condition, dry it after, inside
      disgusting
    hints: >-
      care, green, wipe, stinky, smelly, funky, musty, odour, filthy, grimy, crud, gunky, sludge,
      residue, buildup, discoloured, stain, smudge, dust, scrub, brush, rag, cloth, shine, vinegar,
      bathtub, tub, sink, upkeep, hygiene
    asks:
      - How do I clean it?
      - How often should I wash it?
      - What daily care does it need?
      - It smells bad
      - Can I put it in water?
      - There is gunk inside
      - How do I get the tarnish off?
      - My swab is stuck
      - How do I look after my instrument?
      - The silver has gone black in places
      - There is green slime in the leadpipe
      - What do I do with it after playing?
      - The cloth is jammed inside
      - Can I boil the mouthpiece?
      - There is white crust on my mouthpiece
      - How do I keep it shiny?
      - How do I use the snake brush?
      - How often does it need a service?
      - I borrowed it, how do I kill the germs?
      - What is the best way to clean it?
      - Do I need to dry it after I play?
      - What cleaning kit do I need?
      - Can I use soap on it?
      - The inside is disgusting
      - It has started to smell
      - How do I disinfect the mouthpiece?
      - How do I clean the outside?
      - Can I use Brasso?
      - How often should a shop clean it?
      - How do I keep it in good condition?
      - What maintenance should I do weekly?
      - How do I give my horn a bath?
      - How often do I need to swab?
      - It stinks inside
      - There's nasty stuff in my mouthpiece
      - Can I use Clorox wipes on it?
      - How do I get fingerprints and smudges off?
      - It's turning brown and dull
      - What should I do when I'm done playing to keep it nice?
      - Can I run water through it?
      - I've never cleaned it, what do I do
      - The case smells musty
      - How do I sanitize a school instrument?
      - My cleaning rag got stuck inside
      - Is silver polish safe?
      - Brown gunk came out
      - How do I take care of it?
      - How do I get dust from under the keys?
      - There's mold growing in it
      - Can I use toothpaste or vinegar to clean it?
      - How do I clean my instrument at home?
      - My instrument smells really bad
      - How often should I wash my mouthpiece?
      - What do I use to polish it?
      - There's green stuff inside the tubing
      - How do I swab it out?
      - What's the basic maintenance I should do?
      - How do I look after my flute?
      - What is the rod in my case for?
      - What's the cloth with a string and a weight for?
      - My swab rag is jammed halfway through
      - How do I dry the inside?
      - Can I put it away wet?
      - How do I dry the boot joint?
      - How do you clean one this size?
      - What is the fuzzy stick for?
      - How do I wash a big instrument?

  - id: water
    title: water and gurgling
    keywords: >-
      gurgle, water key, spit valve, condensation, water inside, water out, empty water, empty spit,
      water hole, spit inside, spit out, drain, drip, popping, crackle, water in, spitty,
      percolator, puddle, slosh, underwater, liquid, splutter, blub, much spit instrument, rid
      water, rid spit, water tube, water pad, water stuck, spit sound, water sound, pop noise, spit
      noise, spit mouthpiece, water noise, hear water, fill water, water slide, spit run
    hints: >-
      water, spit, wet, moisture, bubble, gurgle, slurp, sputter, crackly, dribble, leak water, dump
    asks:
      - It makes a gurgling sound
      - How do I get the water out?
      - There is a bubbling noise
      - Spit keeps collecting inside
      - Water drips out of the holes
      - How do I use the spit valve?
      - It crackles and pops when I play
      - It sounds like a percolator
      - There is a puddle on the floor when I play
      - I can hear liquid sloshing about
      - It sounds like it is underwater
      - Why is there so much spit in it?
      - One note goes blub blub
      - There is a clicking, spluttering noise in the tubing
      - I can hear water but can't find it
      - How do I empty the water?
      - Water keeps getting into the keys
      - It gurgles even after I empty it
      - Why does it fill with water so fast?
      - How do I stop the spit bubbling?
      - There is condensation in the tone holes
      - Nothing comes out of the water key
      - It makes a popping sound on some notes
      - Spit runs down onto my fingers
      - There's a gurgly sound when I play
      - It sounds like there's spit in it
      - How do I empty the spit?
      - It makes a popping noise after a few minutes
      - Water comes out of the keys
      - Where is all this water coming from?
      - Is that spit or condensation?
      - How do I dump the water out?
      - I emptied it and it still bubbles
      - It drips on my leg
      - One key has water in it and the note burbles
      - Which slides do I pull to drain it?
      - It sounds like slurping through a straw
      - How do I get moisture out of the octave key?
      - There's a wet rattly sound
      - Why does it sound like it's gargling?
      - There's spit stuck in it and I can't get it out
      - I hear bubbling when I play certain notes
      - Water keeps collecting in the tone holes
      - How do I get rid of the crackling water sound?

  - id: sticky-keys
    title: sticky keys
    keywords: >-
      key stuck, pad stuck, key click, pad noise, key stay down, key stay closed, key slow, key wont
      open, pad smack, key stay shut, tacky, key late, gummy, key come up wont, key noise, pad
      clean, unstick key, unstick pad
    hints: >-
      pad, key, sticky, smack, powder, cigarette paper, dollar bill, shut
    asks:
      - My keys are sticking
      - A pad sticks shut
      - The pads make a smacking noise
      - One key won't come back up
      - How do I clean a sticky pad?
      - The key stays shut when I press the lever
      - My pads are tacky
      - A key opens late
      - There is a kissing noise from the keys
      - Can I use a banknote on a sticky pad?
      - The keys feel gummy
      - One of my keys is sticking
      - My pads are sticky
      - The key doesn't come up when I let go
      - Keys make a sticky clicking sound
      - G sharp key sticks
      - Does the dollar bill trick work?
      - A pad is stuck closed
      - What is powder paper for?
      - The key is slow to open
      - My octave key stays down
      - Low C sharp won't open
      - How do I stop pads from sticking?
      - My pads make a sticky noise when I lift my fingers
      - A key keeps getting stuck down
      - The G sharp won't open when I push the key
      - How do I fix sticky keys?
      - Keys are slow coming back up

  - id: valves
    title: valve care
    keywords: >-
      valve stuck, valve oil, valve slow, rotor, piston, valve noise, restring, valve string, valve
      click, valve wrong, valve back, valve clank, button stuck, trigger stuck, valve air blocked,
      oil, lever stuck, valve lazy, valve spring, valve mixed, valve clatter, valve grind, valve
      took out, valve blow through, valve come up, valve scratchy, valve catch, valve loud, valve
      clean, valve stay down, valve care, valve stiff, valve lubricate, valve order put, string
      snap, string broke, clacky, lever noise, lever loud, clank, clack
    hints: >-
      valve, piston, rotor, rotary, lube, lubricant, button, paddle, linkage
    asks:
      - My valves are sticking
      - How do I oil the valves?
      - A valve comes up slowly
      - Air won't go through after I oiled it
      - My rotor is frozen
      - Can I use cooking oil?
      - The valves are noisy
      - One of the buttons stays down
      - I took the valves out and now I can't blow through it
      - My first valve is lazy
      - How often should I oil?
      - The valves don't spring back
      - I mixed up which valve goes where
      - My rotary valves clatter
      - Which oil is best?
      - My third valve grinds
      - My valves keep jamming
      - What do I do about a sticky valve?
      - How much oil should I use?
      - The valve goes down and stays there
      - My valves feel rough
      - I put the valves back and it is blocked
      - How do I take a valve out?
      - Why are my valves slow in the morning?
      - My valves make a metallic noise
      - How do I lubricate rotary valves?
      - A valve is completely seized
      - My valves keep sticking
      - How do I put valve oil on?
      - Valve gets stuck halfway
      - Oiled it and now no air goes through
      - What can I use instead of valve oil?
      - My valves are slow even after oiling
      - The valves are clicky and loud
      - Which way does the valve go back in?
      - My rotor string broke
      - One of the buttons won't pop back up
      - How often do valves need oil?
      - My valves are frozen after sitting for years
      - The piston feels gritty
      - My keys stick down on my trumpet
      - The lever is floppy and doesn't turn the rotor
      - I can't unscrew the valve cap
      - My third valve keeps getting stuck
      - How do I oil my valves properly?
      - I took my valves out and now it won't blow
      - My valves are sluggish and don't come up in time
      - The rotors are stiff and noisy
      - What kind of valve oil should I use?

  - id: extra-valve
    title: the extra valve
    keywords: >-
      fourth valve, f attachment, trigger, thumb valve, double horn, compensating, notename side
      horn, f side, thumb key horn, thumb lever, extra valve, four valve, single double horn, which
      side use, attachment, notename side, extra tubing, more valve, fifth valve, trigger position,
      trigger use
    asks:
      - What is the fourth valve for?
      - When do I use the trigger?
      - How does a double horn work?
      - When do I switch sides?
      - What does compensating mean?
      - What does the thumb lever do?
      - What is the extra tubing with the lever for?
      - I have one more valve than my book shows
      - Should I play this on the F or B flat side?
      - Where are the trigger positions?
      - Is a fourth valve worth having?
      - What does the 4th valve do?
      - What's the trigger for?
      - Which notes use the F attachment?
      - When should I use the B flat side?
      - Should I use 4 instead of 1 and 3?
      - What's the difference between single and double horn?
      - My new horn has an extra lever by my thumb
      - Do I need a trigger?
      - Can I use the trigger instead of sixth position?
      - What is a compensating system?
      - How do I tune the F attachment?
      - When do I use the fourth valve?
      - I got a trombone with a trigger, how do I use it
      - How does the thumb valve work?
      - F side or B flat side for high notes

  - id: hand-slide
    title: slide care
    keywords: >-
      slide slow, slide scratchy, slide cream, slide lubricate, slide oil, slide stuck, slide drag,
      slide smooth, slide gritty, slide catch, slide spray, hand slide, slide rough, slide grind,
      slide wd40, slide glide, slide stiff, slide noisy, spray bottle, slide lube, slide care, slide
      clean, slide move smooth, trombotine, slide o mix, slide sticky, clean inside slide
    hints: >-
      slide, outer slide, inner slide, stocking, friction, scrape, slick, slippery
    asks:
      - My slide is sluggish
      - What do I put on my slide?
      - How do I lubricate the slide?
      - The slide catches in one place
      - My slide feels gritty
      - Can I use WD40 on the slide?
      - My slide doesn't glide any more
      - Is cream or oil better for the slide?
      - The slide is noisy and stiff
      - It sticks around sixth position
      - What is the spray bottle for?
      - How do I make my slide faster?
      - My slide keeps sticking
      - How often should I cream the slide?
      - How do I clean the inside of the slide?
      - My slide is slow and sticky
      - What should I lube my slide with?
      - How do I apply slide cream?
      - The slide makes a scraping sound
      - My slide hangs up in the outer positions
      - Slide doesn't move freely
      - How often do I spray water on the slide?
      - Can I use valve oil on my slide?
      - Slide feels like there's sand in it
      - How do I get a smoother slide?
      - What is Slide-O-Mix?
      - My slide isn't smooth anymore
      - What do I use to make my slide slippery?
      - The slide sticks when I go far out
      - How do I clean and lube my hand slide?
      - My slide is really hard to move

  - id: stuck-slide
    title: a stuck tuning slide
    keywords: >-
      tuning slide stuck, valve slide stuck, slide stuck, slide grease, third slide stuck, tube
      stuck, slide pull cant, slide shift, slide corroded, main slide stuck, tuning slide stiff,
      third slide stiff, tuning slide out cant, first slide stuck, second slide stuck, tuning slide
      grease, unstuck slide, unstick slide
    asks:
      - My tuning slide won't move
      - The third valve slide is seized
      - I can't pull a slide out
      - What grease do the slides need?
      - I can't tune because the slide will not shift
      - One of the little tubes is corroded in place
      - My third slide is too stiff to kick out
      - The main slide is glued in
      - My tuning slide is stuck
      - I can't pull out the second valve slide
      - The little slides don't move
      - How do I free a frozen tuning slide?
      - Third valve slide is hard to push out
      - What do I grease the tuning slides with?
      - I can't move the slide to tune
      - The U shaped tube won't come out
      - Tuning slide is really stiff
      - The tuning slide is totally seized
      - One of my valve slides won't come out
      - Can't push my tuning slide in, it's stuck

  - id: stuck-mouthpiece
    title: a stuck mouthpiece
    keywords: >-
      mouthpiece stuck, mouthpiece remove cant, mouthpiece cant out, mouthpiece wont out, mouthpiece
      wont off, mouthpiece cant off, puller, pliers mouthpiece, mouthpiece rammed, mouthpiece
      remove, mouthpiece lodged, mouthpiece pull wont, unstuck mouthpiece, unstick mouthpiece, free
      mouthpiece
    asks:
      - My mouthpiece is stuck
      - I can't get the mouthpiece out
      - Can I use pliers on the mouthpiece?
      - I banged the mouthpiece in and it won't budge
      - It won't go in the case because the mouthpiece won't come off
      - I hit the mouthpiece with my palm and now it is fixed there
      - My son rammed the mouthpiece in
      - How do I remove a mouthpiece that won't turn?
      - Mouthpiece is jammed in
      - I can't pull my mouthpiece out
      - I popped the mouthpiece with my hand and it's stuck
      - Dropped it and now the mouthpiece won't come off
      - My dad wants to use a wrench on the mouthpiece
      - How do I get a stuck mouthpiece out at home?
      - Mouthpiece won't twist out
      - Does hot water loosen a mouthpiece?
      - Help my mouthpiece is stuck in my horn
      - The mouthpiece won't come out no matter how hard I twist
      - My friend jammed my mouthpiece in

  - id: mouthpiece
    title: choosing a mouthpiece
    keywords: >-
      mouthpiece size, mouthpiece buy, mouthpiece which, mouthpiece upgrade, mouthpiece new,
      mouthpiece best, mouthpiece change, mouthpiece bigger, mouthpiece metal, mouthpiece recommend,
      mouthpiece switch, mouthpiece better, mouthpiece jazz, mouthpiece good, mouthpiece shallow,
      mouthpiece different, 7c, 3c, 5c, 4c, 12c, tip opening, ligature buy, ligature better,
      ligature matter, headjoint upgrade, headjoint new, shank, cup deep, cup shallow, rim,
      mouthpiece smaller, mouthpiece rubber, mouthpiece plastic, mouthpiece came with, ligature
      expensive, headjoint worth, mouthpiece number, mouthpiece highnote, mouthpiece use what,
      mouthpiece get should, mouthpiece beginner, mouthpiece expensive, mouthpiece choose, stock
      mouthpiece, which mouthpiece sound, mouthpiece improve tone, what mouthpiece sound, mouthpiece
      give sound
    hints: >-
      mouthpiece, ligature, schilke, wick, meyer, otto link, facing, bore, backbore, cup
    asks:
      - Which mouthpiece should I use?
      - Is it time for a bigger mouthpiece?
      - What do the mouthpiece numbers mean?
      - Would a new mouthpiece help?
      - Does the ligature matter?
      - What is a good mouthpiece for jazz?
      - Is the mouthpiece that came with it good enough?
      - What does a deeper cup do?
      - Do expensive ligatures do anything?
      - Will a smaller mouthpiece give me high notes?
      - Hard rubber or plastic?
      - What rim size suits me?
      - Is a gold headjoint worth it?
      - Which mouthpiece gives a darker sound?
      - What mouthpiece is best for high notes?
      - Should I change mouthpiece?
      - What size mouthpiece do I need?
      - Will a better mouthpiece improve my tone?
      - How do I choose between two mouthpieces?
      - My mouthpiece feels too small
      - What mouthpiece do you recommend for a brighter sound?
      - What mouthpiece should I get?
      - Should I switch from a 7C to a 3C?
      - Is it worth upgrading my mouthpiece?
      - Best mouthpiece for marching band
      - What does tip opening mean?
      - Do I need a different mouthpiece for jazz?
      - Is a leather ligature better?
      - What's a good step up mouthpiece?
      - Will a shallow cup help?
      - Is a Selmer C star good?
      - What is the difference between mouthpiece sizes?
      - I'm still using the stock mouthpiece
      - Bach or Schilke mouthpiece
      - Is a 6.5 AL right for me?
      - Are plastic mouthpieces ok?
      - Should I buy a new headjoint?
      - Would a different mouthpiece help my sound?
      - Which mouthpiece is good for a high schooler?
      - Should I get a bigger mouthpiece?
      - Are expensive mouthpieces worth it?
      - What's a good mouthpiece upgrade from the one in the case?
      - Metal or hard rubber mouthpiece

  - id: mouthpiece-pressure
    title: mouthpiece pressure
    keywords: >-
      pressure, press hard, ring lip, mark lip, push face, press mouthpiece, red ring, jam face,
      press lip, mash, circle lip, dent lip, finger hook, pinky ring, against teeth, hard mouthpiece
      lip, push hard, imprint, press too much, mash mouthpiece, mouthpiece into teeth, mouthpiece
      into face, mouthpiece into lip, shove mouthpiece
    asks:
      - I press too hard
      - How do I use less pressure?
      - I get a red ring on my lips
      - I push the mouthpiece into my face for high notes
      - I have a dent in my lip after playing
      - I pull on the little finger hook to go high
      - My teacher says I force it against my teeth
      - How hard should the mouthpiece sit on my lips?
      - I think I use too much pressure
      - I smash the mouthpiece into my face
      - There's a circle on my lips when I finish
      - How do I stop pressing so hard for high notes?
      - The mouthpiece leaves a mark
      - I pull the horn into my lips
      - Teacher says I'm muscling it with my arms
      - How do I play with less pressure?
      - My lips get squished against my teeth
      - Is it normal to have an indent after playing?
      - I press really hard to get high notes
      - I have a big ring on my lip after rehearsal
      - How do I stop jamming it into my face?

  - id: buzzing
    title: buzzing
    keywords: >-
      buzz mouthpiece, buzz lip, free buzz, buzz practise, how buzz, cant buzz, buzz help, buzz
      exercise, raspberry, just mouthpiece, only mouthpiece, siren, lip vibrate, mouthpiece alone,
      mouthpiece exercise
    hints: >-
      buzz
    asks:
      - Should I buzz on the mouthpiece?
      - How do I buzz my lips?
      - Is free buzzing useful?
      - I can't get a buzz
      - My lips won't vibrate
      - What is the point of playing just the mouthpiece?
      - How do I make the raspberry noise?
      - Are mouthpiece sirens good for me?
      - How do I buzz?
      - I can't buzz without the mouthpiece
      - Is mouthpiece buzzing worth it?
      - My buzz is airy
      - What buzzing exercises should I do?
      - Why do we buzz in class?
      - How long should I buzz each day?
      - I can't change pitch on the mouthpiece alone
      - I have a double buzz
      - Is a BERP useful?
      - My lips won't buzz
      - Should I practice buzzing every day?
      - How do I get a better buzz?
      - What's the use of playing only the mouthpiece?

  - id: mutes
    title: mutes
    keywords: >-
      mute, sordino, harmon, plunger, con sord, cup straight, wah wah sound
    asks:
      - Which mute should I buy?
      - What does con sordino mean?
      - My mute falls out
      - Why am I sharp with a mute in?
      - What is the thing you put in the bell?
      - How do I get the wah wah sound?
      - Cup or straight?
      - My part says muted
      - What kind of mute do I need?
      - What's the difference between a straight mute and a cup mute?
      - How do I use a plunger?
      - My mute keeps falling out
      - What does senza sord mean?
      - The mute makes me out of tune
      - How do I do quick mute changes?
      - What mute gives the Miles Davis sound?
      - What's the cone that goes in the bell?
      - Do I leave the stem in or out?
      - My music says straight mute, what do I get
      - How do I play with a mute?
      - Which mute should I buy first?

  - id: reed-choice
    title: choosing reeds
    keywords: >-
      reed strength, reed buy, reed brand, reed which, reed harder, reed softer, reed synthetic,
      reed plastic, reed number, reed size, reed best, reed move up, reed recommend, vandoren, rico,
      legere, reed medium, reed kind, reed type, reed beginner, reed stronger, reed good, what reed,
      reed ready, reed cane, reed handmade, reed jazz, reed soft, reed hard, reed box, reed choose,
      reed pick, strength should, reed get should, reed switch, reed go up, move up to a 3, move up
      to a 2, move up to 3, go up a strength, strength get, strength use, which reed sound, what
      reed highnote, which reed highnote, which reed tone
    hints: >-
      reed, strength, juno, daddario, hemke, fibracell, v12, rigotti
    asks:
      - What reed strength do I need?
      - When should I move up to a harder reed?
      - Which brand of reed is best?
      - Are plastic reeds any good?
      - What do the numbers on reeds mean?
      - Where do I get good reeds?
      - Is my reed too soft?
      - What reed should I use?
      - Am I ready for threes?
      - Is a 2.5 OK for me?
      - Cane or synthetic?
      - Are shop reeds worse than handmade ones?
      - Which reeds are good for jazz?
      - Only two reeds in the box are any good
      - What is the difference between soft and hard reeds?
      - Should I go up a strength?
      - How do I know if my reed is too soft?
      - What reeds do you recommend?
      - Is a harder reed better?
      - Which reed gives a darker sound?
      - What number reed is right for a beginner?
      - Are synthetic reeds worth it?
      - Vandoren or Rico?
      - What reed helps with high notes?
      - Are strength 3 reeds too much for me?
      - What strength reed should I be on?
      - When do I go up a reed size?
      - Are Vandorens better than Ricos?
      - Should I try a Legere?
      - What reeds should I buy?
      - I'm on 2s, is it time for 2.5
      - Medium or medium soft reed
      - What's the best reed for a beginner?
      - How do I know I need a harder reed?
      - Are plastic reeds ok for marching?
      - What does the number on the reed mean?
      - Are cheap Amazon reeds ok?
      - Is a 3.5 too hard for me?
      - Blue box or orange box
      - Where should I buy handmade reeds?
      - What reeds for jazz?
      - What reed strength is right for me?
      - I've been on a 2 for a year, should I go harder
      - Which reeds are the best?
      - Are synthetic reeds as good as cane?
      - My reeds feel too soft now, what should I get
      - Is my reed too hard or too soft for me?
      - How can I tell if my reed is the wrong strength?

  - id: reed-care
    title: looking after reeds
    keywords: >-
      soak, reed last, reed mould, reed store, reed replace, reed chip, reed crack, reed break in,
      reed case, reed rotate, reed old, reed wet, reed warp, reed change often, reed dead, reed
      clean, reed worn, reed spot, reed broke, reed black, reed dry, reed leave, reed new when, reed
      throw, reed wavy, reed die, reed keep, reed split, reed lifespan, reed green, many reed, reed
      crinkly, reed taste, reed finished, reed fur, reed corner, reed week, new reed, reed bad know,
      reed care, reed look after, reed smell, reed water, reed change, reed go through, reed
      storage, reed damage, reed nick, take reed off, reed had it, reed gone, reed after playing,
      reed done, reed overnight, reed left, reed last longer, reed broken, reed life, keep reed in,
      reed tube, reed holder, reed guard, where keep reed
    hints: >-
      reed, mushy, soggy, waterlogged, frayed, chipped, warped, fuzzy, speck, stain, lifespan
    asks:
      - How do I look after my reeds?
      - When should I replace a reed?
      - How long should I wet it for?
      - My reed has a chip in it
      - My reed has gone mouldy
      - How do I break in a new reed?
      - Can I leave the reed on?
      - My reeds keep dying
      - How many reeds should I have on the go?
      - The tip of my reed has gone crinkly
      - My reed tastes funny
      - How do I know when a reed is finished?
      - Is spit or water better for wetting a reed?
      - Where do I keep my reeds?
      - A corner broke off my reed
      - I go through a reed a week
      - There is fur growing on my reed
      - How long does a reed last?
      - How can I tell my reed is worn out?
      - Should I rotate reeds?
      - How do I stop reeds going mouldy?
      - How long do I soak it?
      - My reed dries out during rests
      - Can I clean a reed?
      - I keep breaking reeds
      - Is a cracked reed still usable?
      - How do I prepare a brand new reed?
      - My reed has turned dark and soft
      - Do I need a reed case?
      - My reed has mold on it
      - How do I make reeds last longer?
      - How long should I soak my reed?
      - Do I have to take the reed off after playing?
      - My reed is wavy at the tip
      - How do I break in reeds?
      - I've used the same reed for months
      - My reed turned green
      - How should I store reeds?
      - I keep chipping reeds on my teeth
      - How do I know my reed is dead?
      - Can I disinfect reeds with mouthwash?
      - How many reeds should I rotate?
      - My reed split down the middle
      - My reed looks gross and discolored
      - Do I need to wet it first?
      - How long should a reed last?
      - There's a crack in my reed
      - My reeds keep getting moldy
      - How do I take care of my reeds?
      - When should I throw out a reed?
      - How long do I have to suck on the reed before playing?

  - id: reed-adjusting
    title: adjusting reeds
    keywords: >-
      reed adjust, reed scrape, reed make own, reed knife, reed sand, reed clip, reed fix, reed
      wire, reed open too, reed closed, reed too hard, reed making, reed shave, reed resistant, reed
      stiff, reed opening, reed easier, reed brick, reed hard blow, reed stuffy, reed sandpaper,
      reed trim, blade, reed tool, reed flat, reed sharp, reed too open, reed too closed, reed leak,
      reed soften, plaque, gouge, learn make reed
    asks:
      - How do I adjust a reed?
      - Can I make a hard reed easier?
      - The tip of my reed has closed up
      - Should I make my own reeds?
      - How do I scrape a reed?
      - What do the wires do?
      - My new reed is like blowing through a brick
      - The reed is so hard to blow
      - Can I rescue a stuffy reed?
      - The blades are too far apart
      - Can I use sandpaper on a reed?
      - My reed is flat, should I trim it?
      - What tools do I need for reed making?
      - My reed is too hard, can I sand it
      - How do I make a reed softer?
      - The reed opening is too big
      - How do I open up a reed that's collapsed?
      - How do I start making reeds?
      - Where do I scrape?
      - Can I clip a soft reed?
      - How do I squeeze the wire?
      - New reed is really resistant and stuffy
      - Is there a way to fix a bad reed?
      - My reed crows flat
      - Air leaks from the side of my reed
      - How do I balance a reed?
      - Can I shave it down?
      - How can I make a stiff reed play easier?
      - The tip of my reed is too open
      - Should I learn to make my own reeds?
      - How do I sand or scrape a reed that's too hard?
      - A fresh reed hardly vibrates
      - The reeds in this box all feel like planks
      - My reed doesn't respond

  - id: buying
    title: buying an instrument
    keywords: >-
      rent, secondhand, upgrade instrument, brand instrument, new instrument, student model,
      professional model, intermediate model, yamaha, amazon, cheap instrument, instrument cost,
      wood plastic, better instrument, instrument worth, used instrument, open hole, ebay, much
      spend, outgrow, silver lacquer, baritone difference, plastic instrument, which model, hire,
      what instrument get, good instrument, best instrument, good brand, best brand, own instrument,
      step up, pbone, instrument price, upgrade, instrument expensive, bundy, selmer, buffet,
      jupiter, buy instrument, buy one, buy should which, buy new, buy used, buy first, good
      beginner instrument, best beginner instrument, student instrument, look for buy, decent cost,
      make recommend
    hints: >-
      brand, upgrade, cheap, expensive, price, cost, buy, dollar, pound, budget, afford, pawn,
      craigslist, marketplace, conn, getzen, gemeinhardt, armstrong, shop, model, invest
    asks:
      - Which instrument should I buy?
      - Is renting better?
      - Are cheap ones from the internet any good?
      - When should I upgrade?
      - What should I check on a used one?
      - Which brand is best?
      - Is a wooden one worth the money?
      - Is a 100 pound one off eBay OK?
      - How much should I spend?
      - Have I outgrown my student instrument?
      - Silver or lacquer?
      - What is the difference between a baritone and a euphonium?
      - Is a plastic one any good?
      - Which model should I get my daughter?
      - Should I hire one first?
      - What is a good instrument for a beginner?
      - Is it worth getting a better one?
      - Should I buy new or used?
      - How much does a decent one cost?
      - When should I move to a professional model?
      - What should I look for when buying?
      - Is my cheap instrument holding me back?
      - What make do you recommend?
      - What brand should I get?
      - Should I rent or buy?
      - Is a 200 dollar one from Amazon ok?
      - When do I need an intermediate horn?
      - Is Yamaha a good brand?
      - How much should I pay for a used one?
      - I found one at a pawn shop, what should I check
      - Do I need a wooden one for high school?
      - Is my old student model good enough or should I replace it?
      - What's a good step up instrument?
      - Is solid silver worth it?
      - My parents want to get me my own for Christmas
      - Are the colored ones any good?
      - What's my budget for a decent instrument?
      - Is a pro horn going to make me better?
      - Found one on Facebook marketplace
      - Do I need a B foot?
      - I want to buy my own, what should I get
      - Are the cheap ones online any good?
      - Is it time to upgrade from my beginner model?
      - What should I look for in a used instrument?
      - How much does a good one cost?
      - Is it better to keep renting or buy?
      - Do I need to buy a double horn or will a single do?
      - Which make is better?

  - id: repair
    title: damage and repairs
    keywords: >-
      dent, dropped, repair, broken, bent, pad fell, pad leak, screw, damage, crack wood, fell off,
      technician, crack body, crack joint, key loose, leak instrument, pad torn, sat on, cork fell,
      solder, stopped working, stepped on, wonky, hairline, split wood, split joint, cork came off,
      pad came, crumpled, unsoldered, rattle, superglue, glue, rod, snapped off, came off, ding,
      instrument broke, key broke, instrument crack, fix instrument, pad replace, repad, overhaul,
      pad missing, pad worn, scratch lacquer, shop take, spring came, spring broke, spring loose,
      spring pop, knocked over, instrument fell, it fell, cork crumble, cork falling, cork torn,
      cork worn, key snapped, lacquer peel, key not close, spring come, cork loose, cork wiggle,
      dropped slide, ding slide, dent slide
    hints: >-
      leak, broke, loose, busted, smashed, crushed, bump, ding, crooked, snapped, ripped, torn,
      missing, wobbly key, fix
    asks:
      - I dropped my instrument
      - Something is bent
      - A pad fell out
      - Does a dent matter?
      - I think there is a leak
      - A screw came loose
      - Some notes suddenly stopped working
      - Should I take it to the shop?
      - There is a crack in the wood
      - Someone stepped on it and a key is wonky
      - There is a hairline split in the upper joint
      - It fell off the chair
      - A little piece of cork came off
      - The bell is crumpled
      - A brace has come unsoldered
      - Something rattles inside
      - It worked last week and now half the notes don't
      - Can I superglue it?
      - A rod is sticking out
      - The cork is crumbling
      - The neck cork is falling apart
      - A key is loose and floppy
      - A pad is torn
      - I bent a key
      - The water key snapped off
      - There is a big dent in the bell
      - I knocked it over and now it sounds wrong
      - How do I know if it needs repairing?
      - How much is a repair?
      - Could it be the instrument and not me?
      - One key does not close properly
      - The lacquer is peeling
      - A spring has come out
      - I dropped it and now it won't play
      - There's a dent in it
      - A key is bent
      - A pad came off
      - A little screw fell out
      - A spring is poking out
      - I think something's broken
      - My brother sat on it
      - Half the notes stopped coming out all of a sudden
      - How do I check for leaks?
      - The cork ripped
      - Can I fix it myself with glue or tape?
      - How much does a repad cost?
      - There's a crack near the top
      - It fell off the stand
      - The spit valve cork is missing
      - A key is wiggly and doesn't seal
      - It's been in a closet for decades, does it need a shop
      - Something is buzzing and rattling on the horn
      - I banged the slide on a chair and now there's a ding
      - A piece broke off
      - I dropped it and the bell is dented
      - One of the pads fell off
      - A key got bent and now some notes don't work
      - Do I need to take it to a repair shop?
      - A screw keeps coming loose
      - I think there's a leak somewhere
      - The cork is worn and the mouthpiece wiggles
      - The mouthpiece is loose on the cork
      - The cork is coming apart
      - I dropped my slide and now it sticks
      - There's a small dent in the slide
      - I bumped it and now a valve sticks
      - A joint is wobbly and falls off
      - The crown came unscrewed
      - The water key leaks
      - Something came off and I don't know where it goes

  - id: cold-weather
    title: playing in the cold or heat
    keywords: >-
      cold weather, freezing, winter, temperature, cold outside, cold room, hot weather, humidity,
      snow, cold flat, cold play, carol, outdoor, heat, cold instrument, chilly, play outside,
      degree outside, lip freeze, hall cold, hot sharp, wood crack winter, wood crack prevent, wood
      crack cold, cold sharp, is cold, its cold, gets cold, in the cold, cold finger, cold church,
      sun, in the rain, rain play, rain damage, rain instrument
    hints: >-
      cold, outside, weather, hot, frost, icy, frigid, sunny, humid, damp, rain, degrees, radiator
    asks:
      - How do I play in cold weather?
      - Why am I flat when it is cold?
      - Can I play outside in winter?
      - Will rain damage it?
      - Does heat affect tuning?
      - We are playing carols outdoors
      - We play at football games in November
      - My lips freeze at outdoor gigs
      - The hall is really cold and I am under pitch
      - It is boiling hot and I am sharp
      - Will the wood crack in winter?
      - It got soaked in the rain
      - It's freezing at football games and I go flat
      - Can the cold crack my instrument?
      - How do I keep my horn warm outside?
      - Is it ok to play in the rain?
      - My valves freeze in the cold
      - We have an outdoor gig in December
      - Does hot weather make me sharp?
      - My fingers get too cold to play
      - Does humidity matter?
      - Is direct sun bad for it?
      - The mouthpiece is ice cold
      - The band room is freezing in the morning
      - Can I play my wood instrument outdoors?
      - How do I play outside when it's really cold?
      - Will cold temperatures damage it?
      - Why do I go flat when it's cold out?
      - It rained on my instrument at the game

  - id: travel
    title: travel and storage
    keywords: >-
      plane, fly instrument, flight, airline, travel, leave car, store instrument, storage, gig bag,
      hard case, insurance, in car, luggage, leave stand, locker, transport, flying, baggage,
      garage, cycle school, overnight, tour pack, hand luggage, carry on plane, airport, ship
      instrument, which case, new case, trunk, boot car, left car
    hints: >-
      case, airplane, aeroplane, tsa, overhead, cabin, suitcase, road trip, closet, cupboard
    asks:
      - Can I take it on a plane?
      - Is it OK to leave it in the car?
      - How should I store it?
      - Is a soft case safe?
      - Can I check it in as baggage?
      - Is the garage OK for keeping it?
      - I cycle to school with it
      - Can I leave it out overnight?
      - How do I pack it for a tour?
      - Can I bring it on an airplane?
      - Will TSA let it through?
      - How do I protect it on the band trip?
      - Is it safe in the trunk?
      - What's the best case?
      - Where should I keep it at home?
      - Is it ok to leave it assembled on a stand?
      - How do I store it over the summer?
      - Do I have to check it at the airport?
      - Can it go under the bus with the luggage?
      - Should I insure it?
      - How do I ship it?
      - I'm flying next month, how do I bring my instrument
      - Can I leave my instrument in a hot car?
      - What's the safest way to store it?

  - id: accessories
    title: accessories
    keywords: >-
      accessory, supplies, gear, equipment, need music stand, keep in my case, which tuner, which
      metronome
    asks:
      - What accessories do I need?
      - What should I keep in my case?
      - What supplies do I need for beginner band?
      - Do I need a music stand?
      - What gear is worth buying?
      - Which tuner or metronome should I get?
      - What else do I need besides the instrument?
      - What do I need to buy for sixth grade band?
      - What's on the shopping list for a new player?
