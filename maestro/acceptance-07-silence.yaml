appId: app.windway
name: "acceptance 7: silence"
---
- runFlow:
    file: steps/start-with-premium.yaml
    env:
      MICROPHONE: silent
- runFlow: steps/record-scale.yaml
- extendedWaitUntil:
    visible: "Couldn't hear clearly.*"
    timeout: 45000
- runFlow: steps/assert-nothing-saved.yaml
