<!--
  From Android 12, allowBackup="false" no longer stops device-to-device transfer.
  A transfer would copy the databases without their keystore key, and clone the device id.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
