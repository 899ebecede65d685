<?xml version="1.0" encoding="utf-8"?>
<!-- npm run generate:assets -->
<resources>
    <color name="brand_background">#0F1428</color>
    <color name="brand_on_primary">#0F1428</color>
    <color name="brand_primary">#8FA6FF</color>
    <color name="icon_background">#0F3460</color>
</resources>
