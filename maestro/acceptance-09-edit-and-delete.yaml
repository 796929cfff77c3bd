appId: app.windway
name: "acceptance 9: edit and delete"
---
- runFlow: steps/start-as-guest.yaml
- runFlow: steps/log-repertoire.yaml
- scrollUntilVisible:
    element: "Edit Repertoire, 25 min.*"
- tapOn: "Edit Repertoire, 25 min.*"
- tapOn: "25"
- eraseText
- inputText: "40"
- tapOn: "Save"
- assertVisible: "Edit Repertoire, 40 min.*"
- tapOn: "Delete Repertoire, 40 min.*"
- assertVisible: "Log your first practice to see charts."
