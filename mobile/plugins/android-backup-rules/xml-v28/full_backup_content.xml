<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="file" path="mmkv" />
  <include domain="file" path="progress-photos" requireFlags="deviceToDeviceTransfer" />
  <exclude domain="file" path="mmkv/firebase-auth" />
  <exclude domain="file" path="mmkv/firebase-auth.crc" />
</full-backup-content>
