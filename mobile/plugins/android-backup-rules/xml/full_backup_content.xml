<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8, which does not support requireFlags. -->
<full-backup-content>
  <include domain="file" path="mmkv" />
  <exclude domain="file" path="mmkv/firebase-auth" />
  <exclude domain="file" path="mmkv/firebase-auth.crc" />
</full-backup-content>
