appId: app.windway
name: "acceptance 12: lesson progress"
---
- runFlow: steps/start-as-guest.yaml
- tapOn: "Next lesson: Your first buzz.*"
- extendedWaitUntil:
    visible: "Up next"
    timeout: 60000
- scrollUntilVisible:
    element: "Mark complete"
- tapOn: "Mark complete"
- tapOn: "Back"
- assertVisible: "Next lesson: Holding the trumpet and finding C.*"
