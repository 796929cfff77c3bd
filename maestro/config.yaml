flows:
  - "acceptance-*"
