appId: app.windway
---
- tapOn: "Cancel recording"
- tapOn: "Back"
- tapOn: "Progress"
- assertVisible: "Log your first practice to see charts."
