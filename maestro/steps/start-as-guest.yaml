appId: app.windway
---
- runFlow: launch.yaml
- tapOn: "Continue as guest"
- runFlow: complete-setup.yaml
