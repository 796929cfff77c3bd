appId: app.windway
name: "acceptance 10: coach context"
---
- runFlow:
    file: steps/start-with-premium.yaml
    env:
      MICROPHONE: sharp
- tapOn: "Practice"
- tapOn: "Long Tone.*"
- tapOn: "Record"
- extendedWaitUntil:
    visible: "Done"
    timeout: 45000
- tapOn: "Done"
- tapOn: "Back"
- tapOn: "Coach"
- tapOn: "What should I practise."
- extendedWaitUntil:
    visible: "(?s).*long tone.*30 cents sharp.*"
    timeout: 45000
