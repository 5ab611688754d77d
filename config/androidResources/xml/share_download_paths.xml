<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the resource of react-native-share, whose file provider otherwise serves only the cache and Downloads. -->
<paths>
    <files-path name="media" path="media/" />
    <cache-path name="cache" path="/" />
</paths>
