"""The server side of publishing: uploads and the catalogue switch."""
