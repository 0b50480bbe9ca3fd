<!-- Android 12 and later. Earlier versions follow android:allowBackup. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A transfer to a new phone uploads nothing, so it includes everything. -->
    <device-transfer />
</data-extraction-rules>
