appId: app.windway
name: "acceptance 1: first run"
---
- runFlow: steps/start-as-guest.yaml
- extendedWaitUntil:
    visible: "Next lesson: Your first buzz.*"
    timeout: 45000
- assertVisible: "Today: 0 of 30 minutes.*"
