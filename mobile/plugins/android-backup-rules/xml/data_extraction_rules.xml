<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="mmkv" />
    <exclude domain="file" path="mmkv/firebase-auth" />
    <exclude domain="file" path="mmkv/firebase-auth.crc" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
    <include domain="file" path="progress-photos" />
    <exclude domain="file" path="mmkv/firebase-auth" />
    <exclude domain="file" path="mmkv/firebase-auth.crc" />
  </device-transfer>
</data-extraction-rules>
