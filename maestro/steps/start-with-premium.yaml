appId: app.windway
---
- runFlow: start-as-guest.yaml
- tapOn: "Dev menu"
- tapOn: "${MICROPHONE}"
- scrollUntilVisible:
    element: "Buy premium"
- tapOn: "Buy premium"
- extendedWaitUntil:
    visible: "Practice"
    timeout: 45000
