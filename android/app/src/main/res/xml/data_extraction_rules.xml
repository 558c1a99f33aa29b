<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only notes and settings are backed up: never the token or the cache. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="async-storage/databases/starwake" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage/databases/starwake" />
    </device-transfer>
</data-extraction-rules>
