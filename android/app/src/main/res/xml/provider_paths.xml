<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the paths of react-native-blob-util: other apps receive only copies in the cache. -->
<paths>
    <cache-path name="cache" path="." />
</paths>
