appId: app.windway
name: "acceptance 8: offline logging"
---
- runFlow: steps/launch.yaml
- tapOn: "Dev menu"
- scrollUntilVisible:
    element: "Test login"
- tapOn: ".*@example.com"
- eraseText
- inputText: "${Date.now()}@example.com"
- tapOn: "Close"
- tapOn: "Google"
- runFlow: steps/complete-setup.yaml
- setAirplaneMode: enabled
- runFlow: steps/log-repertoire.yaml
- assertVisible: ".*25 min.*"
- setAirplaneMode: disabled
- tapOn: "Home"
- tapOn: "Settings"
- scrollUntilVisible:
    element: ".*Sync.*"
- extendedWaitUntil:
    visible: ".*Up to date.*"
    timeout: 45000
