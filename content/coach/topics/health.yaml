topics:
  - id: eating
    title: food and drink
    keywords: >-
      eat play, eat before, drink play, drink before, brush teeth, gum, soda play, coffee play,
      lipstick, lip gloss, food before, eat practise, snack, drink practise, after lunch, sweets,
      candy, eat rehearsal, drink rehearsal
    asks:
      - Can I eat before playing?
      - Is it OK to drink fizzy drinks while I play?
      - Do I have to brush my teeth first?
      - Can I chew gum?

  - id: dry-mouth
    title: a dry or wet mouth
    keywords: >-
      dry mouth, saliva, chapped, lip dry, lip balm, drool, too much spit, chapstick, cotton mouth,
      mouth water, dry throat
    asks:
      - My mouth goes dry when I play
      - I make too much saliva
      - My lips are chapped

  - id: illness
    title: playing when unwell
    keywords: >-
      sick play, ill, have cold, got cold, flu, asthma, cold sore, wisdom teeth, cough, covid,
      fever, surgery, pregnant, blocked nose, dentist, im sick, tooth out, allergy, sick practise,
      unwell, lost tooth, loose tooth
    asks:
      - Should I play when I am ill?
      - I have a cold
      - Can I play with asthma?
      - How soon can I play after having a tooth out?

  - id: hearing
    title: protecting your hearing
    keywords: >-
      earplug, ear plug, hearing damage, hearing protect, hearing loss, ear protect, go deaf, bad
      hearing, ear damage
    asks:
      - Should I wear earplugs?
      - Can playing damage my hearing?
