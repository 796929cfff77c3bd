appId: app.windway
name: "acceptance 2: locked content"
---
- runFlow: steps/start-as-guest.yaml
- tapOn: "Lessons"
- scrollUntilVisible:
    element: ".*, locked"
- tapOn: ".*, locked"
- assertVisible: "Hear what your teacher hears"
