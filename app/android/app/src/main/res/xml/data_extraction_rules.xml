<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later ignore allowBackup for device transfer. The keystore key is not
     transferred, so a copied session could not be decrypted. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
