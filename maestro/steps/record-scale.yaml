appId: app.windway
---
- tapOn: "Practice"
- tapOn: "Scale.*C major.*"
- tapOn: "Record"
