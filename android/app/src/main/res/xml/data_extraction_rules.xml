<?xml version="1.0" encoding="utf-8"?>
<!--
  On Android 12 and later, allowBackup="false" disables cloud backup but not device transfer.
  The encrypted session token is excluded because its Keystore key stays on the old device.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
