appId: app.windway
name: "acceptance 3: purchase"
---
- runFlow: steps/start-as-guest.yaml
- tapOn: "Coach"
- tapOn: "Unlock with Premium"
- scrollUntilVisible:
    element: "Start Premium"
- tapOn: "Start Premium"
- extendedWaitUntil:
    visible: "50 questions left today"
    timeout: 45000
- tapOn: "Lessons"
- tapOn: ".*switch instrument"
- tapOn: "Flute.*"
- extendedWaitUntil:
    visible: "Fundamentals.*"
    timeout: 45000
- assertNotVisible: ".*, locked"
