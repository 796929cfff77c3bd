appId: app.windway
---
- tapOn: "Progress"
- tapOn: "Log practice"
- tapOn: "Repertoire"
- tapOn: "Or type 1 to 600"
- inputText: "25"
- tapOn: "Save"
