<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
