<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only notes and settings are backed up: never the token or the cache. -->
<full-backup-content>
    <include domain="file" path="async-storage/databases/starwake" />
</full-backup-content>
