<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Everything is backed up except the keychain, whose key cannot leave the device. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
