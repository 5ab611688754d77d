<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier, which cannot tell a cloud backup from a transfer and reject requireFlags. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
