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
      cork, together, ligature, joint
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
      care, green, wipe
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

  - id: water
    title: water and gurgling
    keywords: >-
      gurgle, water key, spit valve, condensation, water inside, water out, empty water, empty spit,
      water hole, spit inside, spit out, drain, drip, popping, crackle, water in, spitty,
      percolator, puddle, slosh, underwater, liquid, splutter, blub, much spit instrument, rid
      water, rid spit, water tube, water pad, water stuck, spit sound, water sound, pop noise, spit
      noise, spit mouthpiece, water noise, hear water, fill water, water slide, spit run
    hints: >-
      water, spit, wet, moisture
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

  - id: sticky-keys
    title: sticky keys
    keywords: >-
      key stuck, pad stuck, key click, pad noise, key stay down, key stay closed, key slow, key wont
      open, pad smack, key stay shut, tacky, key late, gummy, key come up wont, key noise, pad
      clean, unstick key, unstick pad
    hints: >-
      pad, key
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
      valve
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

  - id: hand-slide
    title: slide care
    keywords: >-
      slide slow, slide scratchy, slide cream, slide lubricate, slide oil, slide stuck, slide drag,
      slide smooth, slide gritty, slide catch, slide spray, hand slide, slide rough, slide grind,
      slide wd40, slide glide, slide stiff, slide noisy, spray bottle, slide lube, slide care, slide
      clean, slide move smooth, trombotine, slide o mix, slide sticky, clean inside slide
    hints: >-
      slide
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

  - id: stuck-mouthpiece
    title: a stuck mouthpiece
    isDominant: true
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
      mouthpiece, ligature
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

  - id: mutes
    title: mutes
    isDominant: true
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
      reed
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
      reed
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
      brand, upgrade, cheap, expensive, price, cost, buy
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
      cork worn, key snapped, lacquer peel, key not close, spring come
    hints: >-
      leak, broke, loose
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

  - id: cold-weather
    title: playing in the cold or heat
    isDominant: true
    keywords: >-
      cold weather, freezing, winter, temperature, cold outside, cold room, hot weather, humidity,
      snow, cold flat, cold play, carol, outdoor, heat, cold instrument, chilly, play outside,
      degree outside, lip freeze, hall cold, hot sharp, wood crack winter, wood crack prevent, wood
      crack cold, cold sharp, is cold, its cold, gets cold, in the cold, cold finger, cold church,
      sun, in the rain, rain play, rain damage, rain instrument
    hints: >-
      cold, outside, weather, hot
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

  - id: travel
    title: travel and storage
    keywords: >-
      plane, fly instrument, flight, airline, travel, leave car, store instrument, storage, gig bag,
      hard case, insurance, in car, luggage, leave stand, locker, transport, flying, baggage,
      garage, cycle school, overnight, tour pack, hand luggage, carry on plane, airport, ship
      instrument, which case, new case, trunk, boot car, left car
    hints: >-
      case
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
