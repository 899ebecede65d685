<resources>
    <string name="app_name">RangeSeal</string>
</resources>
