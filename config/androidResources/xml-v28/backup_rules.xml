<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. A rule needs all of its flags, so each route has its own. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
