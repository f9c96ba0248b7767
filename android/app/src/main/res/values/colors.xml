<resources>
    <color name="navy">#021526</color>
    <color name="accent">#F2522E</color>
</resources>
