<resources>
    <string name="app_name">RestaurantPos</string>
</resources>
