<resources>
    <color name="background">#000000</color>
    <color name="accent">#6db6b9</color>
</resources>
