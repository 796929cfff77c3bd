appId: app.windway
name: "acceptance 5: sharp note"
---
- runFlow:
    file: steps/start-with-premium.yaml
    env:
      MICROPHONE: sharp
- runFlow: steps/record-scale.yaml
- extendedWaitUntil:
    visible: ".*Your D4 was 30 cents sharp.*"
    timeout: 45000
