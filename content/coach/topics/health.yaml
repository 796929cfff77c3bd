topics:
  - id: eating
    title: food and drink
    keywords: >-
      eat play, eat before, drink play, drink before, brush teeth, gum, soda play, coffee play,
      lipstick, lip gloss, food before, eat practise, snack, drink practise, after lunch, sweets,
      candy, eat rehearsal, drink rehearsal, tea, juice, beer, milk, alcohol, soda, coffee drink,
      lunch, eat, drink, food, chocolate, fizzy, dinner play
    asks:
      - Can I eat before playing?
      - Is it OK to drink fizzy drinks while I play?
      - Do I have to brush my teeth first?
      - Can I chew gum?
      - Is tea OK during rehearsal?
      - Band is straight after lunch
      - Will juice ruin the pads?
      - Can I have a beer at the gig?
      - Does milk affect playing?

  - id: dry-mouth
    title: a dry or wet mouth
    keywords: >-
      dry mouth, saliva, chapped, lip dry, lip balm, drool, too much spit, chapstick, cotton mouth,
      mouth water, dry throat, mouth fill spit, swallow, mouth spit, salivate, lip crack dry,
      vaseline
    asks:
      - My mouth goes dry when I play
      - I make too much saliva
      - My lips are chapped
      - My mouth fills with spit
      - My tongue is like sandpaper on stage
      - I keep needing to swallow
      - Which lip balm is best?

  - id: illness
    title: playing when unwell
    keywords: >-
      sick play, ill, have cold, got cold, asthma, cold sore, wisdom teeth, cough, covid, fever,
      surgery, pregnant, blocked nose, dentist, im sick, tooth out, allergy, sick practise, unwell,
      lost tooth, loose tooth, infection, runny nose, filling, hay fever, blood pressure,
      medication, operation, inhaler, sinus, poorly, bronchitis, with a cold, have a cold, smoking,
      vape, the flu, have flu, with flu
    asks:
      - Should I play when I am ill?
      - I have a cold
      - Can I play with asthma?
      - How soon can I play after having a tooth out?
      - I am getting over a chest infection
      - I have a runny nose, should I skip today?
      - I am having a filling tomorrow
      - Is playing safe with high blood pressure?
      - I have hay fever

  - id: hearing
    title: protecting your hearing
    keywords: >-
      earplug, ear plug, hearing damage, hearing protect, hearing loss, ear protect, go deaf, bad
      hearing, ear damage, deafening, bad ear, loud ear, my hearing, hearing aid
    asks:
      - Should I wear earplugs?
      - Can playing damage my hearing?
      - I sit in front of the drums and it is deafening
      - Is the piccolo bad for my ears?
      - How do I protect my ears?
