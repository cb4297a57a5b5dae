<resources>
    <!-- accentFill and background in src/theme/colors.js -->
    <color name="accent">#DF340E</color>
    <color name="page">#F4F4F4</color>
</resources>
