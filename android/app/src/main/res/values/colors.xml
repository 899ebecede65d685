<?xml version="1.0" encoding="utf-8"?>
<!-- npm run generate:assets -->
<resources>
    <color name="brand_background">#F4F5FA</color>
    <color name="brand_on_primary">#FFFFFF</color>
    <color name="brand_primary">#0F3460</color>
    <color name="icon_background">#0F3460</color>
</resources>
