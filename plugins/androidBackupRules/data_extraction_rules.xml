<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. Another phone cannot decrypt SecureStore.
    The covers would exceed the 25 MB quota of a cloud backup, which then stops.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="sharedpref" path="SecureStore.xml" />
        <exclude domain="file" path="covers" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="SecureStore.xml" />
    </device-transfer>
</data-extraction-rules>
