<!--
    From Android 12, allowBackup="false" no longer prevents a phone-to-phone transfer,
    which would duplicate the device id and the sync queue.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
