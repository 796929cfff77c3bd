appId: app.windway
name: "acceptance 6: permission denied"
---
- runFlow:
    file: steps/start-with-premium.yaml
    env:
      MICROPHONE: denied
- runFlow: steps/record-scale.yaml
- assertVisible: "Windway needs the microphone"
- assertVisible: "Open settings"
- runFlow: steps/assert-nothing-saved.yaml
