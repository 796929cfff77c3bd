appId: app.windway
name: "acceptance 4: scale scoring"
---
- runFlow:
    file: steps/start-with-premium.yaml
    env:
      MICROPHONE: correct
- runFlow: steps/record-scale.yaml
- extendedWaitUntil:
    visible: "Overall score ([89][0-9]|100).*"
    timeout: 45000
- assertVisible: "Pitch [0-9]+.*"
- assertVisible: "Rhythm [0-9]+.*"
- assertVisible: "Tone [0-9]+.*"
- tapOn: "Done"
- tapOn: "Back"
- tapOn: "Progress"
- scrollUntilVisible:
    element: "Edit C major scale.*"
