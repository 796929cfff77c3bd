appId: app.windway
---
- tapOn: "Trumpet.*"
- tapOn: "Continue"
- tapOn: "Start practising"
- extendedWaitUntil:
    visible: "Home"
    timeout: 45000
