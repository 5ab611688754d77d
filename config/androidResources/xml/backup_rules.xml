<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier, which cannot encrypt a backup end to end or tell it from a transfer. -->
<full-backup-content>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
</full-backup-content>
